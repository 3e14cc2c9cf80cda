import { registerRootComponent } from 'expo';
import { App } from '@/App';
import { createNativeAdapters } from '@/platform/native/createNativeAdapters';
import { getApiUrl } from '@/platform/native/getApiUrl';

const apiUrl = getApiUrl(process.env.EXPO_PUBLIC_API_URL);
const adapters = createNativeAdapters();

function Root() {
  return <App apiUrl={apiUrl} adapters={adapters} />;
}

registerRootComponent(Root);
