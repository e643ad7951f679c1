import { registerRootComponent } from 'expo';
import { App } from './App';
import { openRecords } from './src/flows/startup';
import { dropStrayClicks } from './src/lib/device/stray-clicks';

void openRecords();
dropStrayClicks();
registerRootComponent(App);
