import './global.css';
import { registerRootComponent } from 'expo';
import { nativeAdapters } from './adapters';
import { AppRoot } from './AppRoot';

registerRootComponent(() => <AppRoot adapters={nativeAdapters} />);
