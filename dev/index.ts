import { startApp } from '../src/start-app';
import { createRealParts } from '../src/services/real-parts';
import { requestPushToken } from './client/push';
import { TestLogins } from './client/TestLogins';

startApp({ ...createRealParts(), requestPushToken, SignInFooter: TestLogins });
