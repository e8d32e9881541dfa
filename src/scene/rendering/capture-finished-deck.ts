import { SceneRenderer, type GlContext } from './scene-renderer';
import type { DeckModel } from '../../engine/deck-model';
import { fitPose, getPresetOrientation } from '../camera/fit-pose';
import type { Size } from '../camera/orbit-pose';
import { encodeJpegDataUri } from '../encoding/encode-jpeg';
import { createSceneLayout } from '../scene-layout';

/** Returns the Corner view of the finished deck as a JPEG data URI of `size` pixels. */
export function captureFinishedDeck(context: GlContext, model: DeckModel, size: Size): string {
  const layout = createSceneLayout(model);
  const pose = fitPose(getPresetOrientation('corner', layout), layout, size);
  const renderer = new SceneRenderer(context);
  try {
    return encodeJpegDataUri(
      renderer.captureFrame({
        content: { model, mode: 'finished', weakMemberIds: new Set() },
        pose,
        size,
      }),
    );
  } finally {
    renderer.dispose();
  }
}
