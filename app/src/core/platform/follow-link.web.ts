/** Follows a link without leaving the page. With `downloadName`, saves it as a file. */
export function followLink(href: string, downloadName?: string): void {
  const link = document.createElement('a');
  link.href = href;
  if (downloadName) link.download = downloadName;
  else link.target = '_blank';
  document.body.append(link);
  link.click();
  link.remove();
}
