import { startApp } from '../src/start-app';
import { realParts } from '../src/services/real-parts';
import { requestPushToken } from './client/push';
import { TestLogins } from './client/TestLogins';

startApp({ ...realParts(), requestPushToken, SignInFooter: TestLogins });
