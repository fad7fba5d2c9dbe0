import './styles/global.css';
import { applyPalette } from './styles/applyPalette';

applyPalette();
