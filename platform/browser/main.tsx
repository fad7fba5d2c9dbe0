import App from '../../App';
import { createBrowserServices } from './browserServices';
import { apiUrl, mountApp } from './mountApp';

mountApp(<App services={createBrowserServices({ apiUrl })} />);
