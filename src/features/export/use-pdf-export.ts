import { useEffect, useRef, useState } from 'react';

import { getPlanSet, illustratePlanSet } from './plan-set-cache';
import { PAGE_SIZES } from '../../plan-set/page/page-layout';
import { renderPlanSetHtml } from '../../plan-set/render-html';
import { createFileName } from '../../project/file-name';
import { usePremiumGate } from '../../project/premium/use-premium-gate';
import { useProject } from '../../project/project-context';
import type { PdfFile } from '../../services/print-service';
import { useServices, type Services } from '../../services/services';
import { useAsyncAction } from '../../ui/use-async-action';
import { waitForPaint } from '../../ui/wait-for-paint';

export type PdfDestination = 'share' | 'print' | 'mail';

/** The system's share sheet, print dialog or mail composer is open during 'delivering'. */
type ExportStage = 'drawing' | 'converting' | 'delivering';

type ExportStatus = { destination: PdfDestination; stage: ExportStage; hasFailed: boolean };

export type PdfExport = {
  isUnlocked: boolean;
  /** null when no export is running and the last one did not fail. */
  status: ExportStatus | null;
  /** Opens the Paywall first for a free user. */
  exportPdf: (destination: PdfDestination) => void;
};

async function deliverPdf(
  { mail, print, share }: Services,
  destination: PdfDestination,
  file: PdfFile,
  projectName: string,
): Promise<void> {
  const subject = `Deck plans: ${projectName.replace(/\s+/g, ' ')}`;
  if (destination === 'print') return print.printPdf(file);
  if (destination === 'mail' && (await mail.canSendMail())) {
    return mail.composeMail({
      subject,
      body: 'The deck plans are attached as a PDF.',
      attachment: file,
    });
  }
  return share.sharePdf(file, subject);
}

export function usePdfExport(): PdfExport {
  const services = useServices();
  const project = useProject();
  const { isUnlocked, runWhenUnlocked } = usePremiumGate('pdf_export');
  const [status, setStatus] = useState<ExportStatus | null>(null);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function runExport(destination: PdfDestination): Promise<void> {
    const setStage = (stage: ExportStage): void =>
      setStatus({ destination, stage, hasFailed: false });
    setStage('drawing');
    await waitForPaint();
    const planSet = await illustratePlanSet(getPlanSet(project));

    setStage('converting');
    const { width, height } = PAGE_SIZES[project.units];
    const file = await services.print.createPdf({
      html: renderPlanSetHtml(planSet),
      fileName: createFileName(project.name, 'pdf'),
      pageWidthPt: width,
      pageHeightPt: height,
    });
    // Leaving the screen cancels the export, so that no system dialog opens over another screen.
    if (!isMountedRef.current) return;

    setStage('delivering');
    await deliverPdf(services, destination, file, project.name);
    setStatus(null);
  }

  const { runAction } = useAsyncAction(runExport, () =>
    setStatus((current) => current && { ...current, hasFailed: true }),
  );
  return {
    isUnlocked,
    status,
    exportPdf: (destination) => runWhenUnlocked(() => runAction(destination)),
  };
}
