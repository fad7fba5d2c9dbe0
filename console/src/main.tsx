import './styles/global.css';
import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import logoUrl from '../../assets/brand/logo.svg';
import { CONSOLE_BASE_PATH } from '../../core/links';
import { queryClient } from './api/queryClient';
import Toaster from './components/Toaster';
import { ROUTES } from './routes';
import { applyPalette } from './styles/applyPalette';
import { loadFonts } from './styles/loadFonts';

const router = createBrowserRouter(ROUTES, {
  basename: `${CONSOLE_BASE_PATH}/`,
});

loadFonts();
applyPalette();
createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <link rel="icon" href={logoUrl} />
    <QueryClientProvider client={queryClient}>
      <RouterProvider router={router} />
      <Toaster />
    </QueryClientProvider>
  </StrictMode>,
);
