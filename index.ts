import { registerRootComponent } from 'expo';
import { maybeCompleteAuthSession } from 'expo-web-browser';
import { Platform } from 'react-native';
import { App } from './App';

// The sign-in pop-up ends on this page too. It hands its answer to the window that opened it, which closes it.
const isSignInPopUp = Platform.OS === 'web' && window.opener && maybeCompleteAuthSession().type === 'success';

if (!isSignInPopUp) registerRootComponent(App);
