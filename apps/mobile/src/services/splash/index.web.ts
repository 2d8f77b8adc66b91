export async function hideSplash(): Promise<void> {
  document.getElementById('splash')?.remove();
}
