// First, so that an error in loading the rest is reported too.
import 'src/device/crashReports';
import 'src/configureZod';
// The background task must be defined even when the system starts the app with no screen.
import 'src/device/locator';

import {registerRootComponent} from 'expo';

import {App} from './App';

registerRootComponent(App);
