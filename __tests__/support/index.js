export { bodyOf } from '../../dev/testing/caller';
export { TEST_NOW, TEST_TODAY } from '../../dev/testing/moment';
export { addClient, create } from '../../dev/testing/records';
export { launchApp, openApp } from './app';
export { setNow, setPhoneClock } from './clock';
export { fillDisk } from './disk';
export { press, type } from './gestures';
export { recordRequests } from './requests';
export { apiUrl, createClinic, createPractice, server } from './server';
