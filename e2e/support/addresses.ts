export const apiPort = Number(process.env.E2E_PORT ?? 8180);
// The preview calls the API on the port before its own.
export const previewPort = apiPort + 1;

export const apiUrl = `http://127.0.0.1:${apiPort}`;
export const previewUrl = `http://127.0.0.1:${previewPort}`;
