import { createRoot } from 'react-dom/client';

import { App } from '@/App';
import { createStores } from '@/store/createStores';

import { NotificationBanners } from '../notifications/NotificationBanners';
import { emulatePhoneDrags } from './emulatePhoneDrags';
import { PreviewControls } from './PreviewControls';
import { createPreviewHandle } from './previewHandle';
import { parsePreviewOptions } from './previewOptions';
import { createPreviewServices } from './previewServices';
import './preview.css';

const options = parsePreviewOptions(window.location.search);
const services = createPreviewServices(options);
const stores = createStores(services);
window.preview = createPreviewHandle(services, stores);
emulatePhoneDrags();

createRoot(document.getElementById('root')!).render(
  <>
    <div className="phone">
      <App services={services} stores={stores} />
      <NotificationBanners notifier={services.notifier} />
      {options.agencyUrl === undefined && <div className="data-label">Sample data, not live</div>}
    </div>
    <PreviewControls {...window.preview} options={options} />
  </>,
);
