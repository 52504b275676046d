import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { createPhoneServices } from '../../src/platform/createPhoneServices';
import { registerApp } from '../../src/platform/registerApp';
import { getDevelopmentApiUrl } from '../apiUrl';
import { addFakeBilling } from '../billing/addFakeBilling';
import { showBillingMenu } from './billingMenu';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;
const services = createPhoneServices(getDevelopmentApiUrl(metroHostname));

registerApp(addFakeBilling(services, showBillingMenu));
