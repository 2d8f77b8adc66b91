/** Playwright compiles TypeScript on the main thread alone, but the server's face workers are threads too. */
export default function letWorkerThreadsRunSource() {
  const preload = new URL(
    '../../scripts/register-typescript.js',
    import.meta.url,
  );
  process.env.NODE_OPTIONS = `${process.env.NODE_OPTIONS ?? ''} --import ${preload.href}`;
}
