import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';
import './app.css';

export const apiUrl: string =
  import.meta.env.VITE_API_URL || window.location.origin;

export function mountApp(app: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('index.html has no element with the id "root"');
  }
  createRoot(container).render(app);
}
