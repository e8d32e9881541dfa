import type { Locator, Page } from '@playwright/test';

import { startTouchGesture } from './touch';
import type { Point } from '../../src/engine/geometry/point';

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`${locator} has no bounding box`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Drives the Designer by touch. Edges and corners are numbered from 1, as a screen reader says. */
export class DesignerDriver {
  constructor(private readonly page: Page) {}

  getEdge(edgeNumber: number) {
    return this.page.getByRole('button', { name: new RegExp(`^Edge ${edgeNumber},`) });
  }

  getCorner(cornerNumber: number) {
    return this.page.getByRole('button', { name: `Corner ${cornerNumber}`, exact: true });
  }

  getStairs() {
    return this.page.getByRole('button', { name: /^Stairs on edge/ });
  }

  getLabel(text: string) {
    return this.page.getByTestId('plan-canvas').getByText(text, { exact: true });
  }

  async tapTarget(target: Locator) {
    const { x, y } = await getCenter(target);
    await this.page.touchscreen.tap(x, y);
  }

  /** Drags `target` by `offset` points. Returns the function that releases it. */
  async startDrag(target: Locator, offset: Point) {
    const start = await getCenter(target);
    return startTouchGesture(this.page, [start, { x: start.x + offset.x, y: start.y + offset.y }]);
  }

  /** Drags corner 4 of the custom template across edge 1. Returns the function that releases it. */
  async startCrossingDrag() {
    const corner = await getCenter(this.getCorner(4));
    const edge = await getCenter(this.getEdge(1));
    return startTouchGesture(this.page, [corner, { x: edge.x + 60, y: edge.y - 50 }]);
  }

  async typeEdgeLength(edgeNumber: number, text: string) {
    await this.tapTarget(this.getEdge(edgeNumber));
    await this.page.getByRole('button', { name: 'Length', exact: true }).tap();
    await this.page.getByRole('textbox', { name: 'Edge length' }).fill(text);
  }

  async setEdgeLength(edgeNumber: number, text: string) {
    await this.typeEdgeLength(edgeNumber, text);
    await this.page.getByRole('button', { name: 'Set', exact: true }).tap();
  }
}
