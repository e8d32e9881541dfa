import { GLView } from 'expo-gl';

import type { DeckDesign } from '../../engine/design/deck-design';
import { captureFinishedDeck } from '../../scene/rendering/capture-finished-deck';
import { getDeckModel } from '../engine-cache';

/** In pixels. Encoding blocks the JavaScript thread in proportion to the area. */
const DECK_IMAGE_SIZE = { width: 1080, height: 720 };

let latestCapture: { design: DeckDesign; dataUri: Promise<string> } | null = null;

async function renderDeckImage(design: DeckDesign): Promise<string> {
  const context = await GLView.createContextAsync();
  try {
    return captureFinishedDeck(context, getDeckModel(design), DECK_IMAGE_SIZE);
  } finally {
    await GLView.destroyContextAsync(context);
  }
}

/**
 * Returns a JPEG data URI of the finished deck, rendered with a headless GL context. It rejects
 * when graphics are unavailable. The image of the latest design is cached, and a failure is not.
 */
export async function captureDeckImage(design: DeckDesign): Promise<string> {
  if (latestCapture?.design !== design) {
    latestCapture = { design, dataUri: renderDeckImage(design) };
  }
  try {
    return await latestCapture.dataUri;
  } catch (error) {
    latestCapture = null;
    throw error;
  }
}
