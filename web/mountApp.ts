import { AppRegistry } from 'react-native';
import App from '../App';
import { name } from '../app.json';

export function mountApp(rootTag: HTMLElement): void {
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, { rootTag });
}
