import '@fontsource-variable/mulish';
import '@mantine/core/styles.layer.css';
import '@mantine/dates/styles.layer.css';
import '@mantine/notifications/styles.layer.css';
import './theme/global.css';
import { MantineProvider } from '@mantine/core';
import { Notifications } from '@mantine/notifications';
import { configureStore } from '@reduxjs/toolkit';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { Provider } from 'react-redux';
import { createBrowserRouter } from 'react-router';
import { RouterProvider } from 'react-router/dom';
import { baseApi } from './api/baseApi.js';
import { routes } from './routes.js';
import { resolveCssVariables, theme } from './theme/theme.jsx';

const reduxStore = configureStore({
  reducer: { [baseApi.reducerPath]: baseApi.reducer },
  middleware: getDefaultMiddleware =>
    getDefaultMiddleware().concat(baseApi.middleware),
});

createRoot(document.getElementById('root')).render(
  <StrictMode>
    <Provider store={reduxStore}>
      <MantineProvider
        theme={theme}
        cssVariablesResolver={resolveCssVariables}
        forceColorScheme="light"
      >
        <Notifications position="bottom-center" limit={3} />
        <RouterProvider router={createBrowserRouter(routes)} />
      </MantineProvider>
    </Provider>
  </StrictMode>,
);
