import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { createPhoneServices } from '../../src/platform/createPhoneServices';
import { registerApp } from '../../src/platform/registerApp';
import { getDevelopmentApiUrl } from '../apiUrl';

const metroHostname = new URL(`http://${Constants.expoConfig?.hostUri ?? 'localhost'}`).hostname;

registerApp(createPhoneServices(getDevelopmentApiUrl(metroHostname)));
