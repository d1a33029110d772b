// In a browser the picture is saved, which also works over plain HTTP.

export async function shareImage(fileName: string, pngBase64: string): Promise<void> {
  const link = document.createElement('a');
  link.href = `data:image/png;base64,${pngBase64}`;
  link.download = fileName;
  link.click();
}
