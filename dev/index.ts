import { startApp } from '../src/start-app';
import { realParts } from '../src/services/real-parts';
import { TestLogins } from './client/TestLogins';

startApp({ ...realParts(), SignInFooter: TestLogins });
