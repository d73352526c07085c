import { downloadLabels, getLabelsLink } from '@vialdesk/domain/contracts/labels';
import {
  downloadPreview,
  generateReport,
  previewReport,
  showReportStatus,
  uploadReport,
  withdrawReport,
} from '@vialdesk/domain/contracts/reports';
import type { Deps } from '../deps';
import type { Api } from '../http/api';
import { serveLinked } from '../media/links';
import { drawPreview, generateVersion, linkToPreview } from './generate';
import { linkToLabels, printLabels } from './labels';
import { findPublicStatus } from './queries';
import { statusPage } from './status-page';
import { uploadVersion } from './upload';
import { withdrawVersion } from './versions';

export function reportRoutes(api: Api, deps: Deps): void {
  api.handle(uploadReport, (call) => uploadVersion(deps, call));
  api.handle(generateReport, (call) => generateVersion(deps, call));
  api.write(withdrawReport, withdrawVersion);

  api.handle(previewReport, ({ actor, params }) =>
    linkToPreview(deps, { labId: actor.labId, staffId: actor.id, id: params.id }),
  );
  serveLinked(api, deps, downloadPreview, (preview) => drawPreview(deps, preview));

  api.handle(showReportStatus, async ({ params }) =>
    statusPage(await findPublicStatus(deps.db, params.code)),
  );

  api.handle(getLabelsLink, ({ actor, query }) => linkToLabels(deps, actor.labId, query.orders));
  serveLinked(api, deps, downloadLabels, ({ labId, orders }) => printLabels(deps, labId, orders));
}
