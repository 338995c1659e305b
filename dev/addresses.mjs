const { env } = process;

export const ports = {
  server: env.PORT || '3000',
  admin: env.ADMIN_PORT || '5173',
  metro: env.METRO_PORT || '8081',
  preview: env.PREVIEW_PORT || '8082',
};

// Setting HOST to this computer's LAN address exposes the server and Metro to a phone.
export const isExposed = Boolean(env.HOST);
export const serverHost = env.HOST || '127.0.0.1';

export const urls = {
  server: `http://${serverHost}:${ports.server}`,
  admin: `http://127.0.0.1:${ports.admin}`,
  metro: `http://localhost:${ports.metro}`,
  preview: `http://localhost:${ports.preview}`,
};
