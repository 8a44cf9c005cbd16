import '../global.css';
import './preview.css';
import { AppRoot } from '@/AppRoot';
import { registerRootComponent } from 'expo';
import { browserAdapters } from './adapters';
import { withSampleDiaries } from './samples/withSampleDiaries';

const sampleNames = new URLSearchParams(window.location.search).getAll('sample');
const adapters = {
  ...browserAdapters,
  sqlite: withSampleDiaries(browserAdapters.sqlite, sampleNames),
};

registerRootComponent(() => <AppRoot adapters={adapters} />);
