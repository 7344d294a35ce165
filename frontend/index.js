// The system may start the app for its background fetch alone, so that is defined before anything is drawn.
import './src/services/homeUpkeep';
import App from './App';
import { launch } from './src/platform/lifecycle/launch';

launch(App);
