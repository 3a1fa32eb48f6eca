import { registerRootComponent } from 'expo';
import App from './App';
// Defines its task, which the system can ask for without ever mounting the app.
import './src/notifier/backgroundCheck';

registerRootComponent(App);
