import { Camera } from 'expo-camera';
import { Linking } from 'react-native';

import type { Capture } from '../device/capture';
import { openCamera, viewfinder } from './camera';
import { openMicrophone } from './microphone';

export const capture: Capture = {
  readAccess: async () => ({
    camera: (await Camera.getCameraPermissionsAsync()).granted,
    microphone: (await Camera.getMicrophonePermissionsAsync()).granted,
  }),
  // One after the other: Android shows one request at a time, and refuses a second.
  requestAccess: async () => ({
    camera: (await Camera.requestCameraPermissionsAsync()).granted,
    microphone: (await Camera.requestMicrophonePermissionsAsync()).granted,
  }),
  openSettings: () => Linking.openSettings(),
  openCamera,
  openMicrophone,
  Viewfinder: viewfinder.View,
};
