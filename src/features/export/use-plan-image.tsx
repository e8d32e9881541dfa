import { Buffer } from 'buffer';

import { useRef, useState, type ReactElement } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { SvgXml, type Svg } from 'react-native-svg';

import { getPlanSetInput } from './plan-set-cache';
import { getSheetSize } from '../../plan-set/page/page-layout';
import { buildPlanImage } from '../../plan-set/plan-set';
import { useProject } from '../../project/project-context';
import { useSaveToPhotos } from '../../project/use-save-to-photos';
import { waitForPaint } from '../../ui/wait-for-paint';

export type PlanImage = {
  saveImage: () => void;
  isSaving: boolean;
  /** Render it on screen, behind opaque content: Android captures only a view that it has drawn. */
  captureView: ReactElement | null;
};

type CaptureRequest = { svg: string; onReady: (view: Svg) => void };

/** A sheet is 11 in wide, so this is about 220 pixels per inch. */
const IMAGE_WIDTH_PX = 2400;
const CAPTURE_TIMEOUT_MS = 15_000;

/** On a failure the native module calls back with no data, or not at all. */
function captureSvg(view: Svg): Promise<Uint8Array> {
  return new Promise((resolve, reject) => {
    const timeoutId = setTimeout(
      () => reject(new Error(`toDataURL did not finish in ${CAPTURE_TIMEOUT_MS} ms`)),
      CAPTURE_TIMEOUT_MS,
    );
    view.toDataURL((base64) => {
      clearTimeout(timeoutId);
      if (base64) resolve(new Uint8Array(Buffer.from(base64, 'base64')));
      else reject(new Error('toDataURL returned no data'));
    });
  });
}

function CaptureView({ svg, onReady }: CaptureRequest): ReactElement {
  const svgRef = useRef<Svg>(null);
  const size = getSheetSize(useProject().units);
  // Both platforms capture the view at its own size in pixels.
  const width = Math.round(IMAGE_WIDTH_PX / PixelRatio.get());
  const height = Math.floor((width * size.height) / size.width);
  return (
    <View
      aria-hidden
      testID="plan-image"
      style={styles.view}
      onLayout={() => svgRef.current && onReady(svgRef.current)}
    >
      <SvgXml
        xml={svg}
        override={{ ref: svgRef, width, height, preserveAspectRatio: 'xMidYMid slice' }}
      />
    </View>
  );
}

/** Saves the dimensioned deck plan to Photos. */
export function usePlanImage(): PlanImage {
  const project = useProject();
  const { saveToPhotos, isSaving } = useSaveToPhotos();
  const [request, setRequest] = useState<CaptureRequest | null>(null);

  async function createPng(): Promise<Uint8Array> {
    await waitForPaint();
    const svg = buildPlanImage(getPlanSetInput(project, new Date()));
    try {
      const view = await new Promise<Svg>((onReady) => setRequest({ svg, onReady }));
      await waitForPaint();
      return await captureSvg(view);
    } finally {
      setRequest(null);
    }
  }

  return {
    saveImage: () => saveToPhotos({ title: `${project.name} plan`, createPng }),
    isSaving,
    captureView: request && <CaptureView {...request} />,
  };
}

const styles = StyleSheet.create({
  view: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
