import { Svg } from 'react-native-svg';

type BrowserSvg = { elementRef: { current: SVGSVGElement } };

async function encodeElementAsPng(element: SVGSVGElement): Promise<string> {
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(element))}`;
  await image.decode();
  const canvas = document.createElement('canvas');
  canvas.width = image.width * devicePixelRatio;
  canvas.height = image.height * devicePixelRatio;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL().split(',')[1];
}

/** The library's browser `toDataURL` replaces every `"` with `'`, which turns inches into feet. */
export function installSvgRasterizer(): void {
  Object.assign(Svg.prototype, {
    toDataURL(this: BrowserSvg, callback: (base64: string) => void): void {
      encodeElementAsPng(this.elementRef.current).then(callback);
    },
  });
}
