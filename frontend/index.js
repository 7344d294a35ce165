import './src/config/zod';
import App from './App';
import { launch } from './src/platform/launch';

launch(App);
