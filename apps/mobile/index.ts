import { registerRootComponent } from 'expo';
import { App } from './App';
import { dropStrayClicks } from './src/lib/device/stray-clicks';

dropStrayClicks();
registerRootComponent(App);
