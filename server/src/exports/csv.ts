import { pipeline } from 'node:stream/promises';
import { RESPONSE_ALREADY_SENT } from '@hono/node-server/utils/response';
import { CSV, csvFileName, type ExportQuery } from '@vialdesk/domain/contracts/exports';
import type { Page } from '@vialdesk/domain/contracts/fields';
import { stringify, type Options } from 'csv-stringify/sync';
import type { Context } from 'hono';
import type { Deps } from '../deps';
import type { Env } from '../http/api';

export interface CsvLayout<Item> {
  /** Begins the file's name. */
  name: string;
  /** The header, in order. A spreadsheet may read a `number` or `date`, and must leave `text` be. */
  columns: { [Field in keyof Item]?: CellKind };
}

type CellKind = 'text' | 'number' | 'date';

const BATCH_ROWS = 1000;

const NOTATION = /jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|[ap]m|(?<=\d)e/gi;

/** Excel would show `004512` as 4512, a 12-digit UTR as 7.01E+11, and `DEC-01` as a date. */
function looksNumeric(text: string): boolean {
  return /\d/.test(text) && !/\p{L}/u.test(text.replace(NOTATION, ''));
}

function optionsFor(columns: Record<string, CellKind | undefined>): Options {
  return {
    columns: Object.keys(columns),
    record_delimiter: 'windows',
    quoted_match: /[\t\r\n]/,
    escape_formulas: true,
    cast: {
      boolean: (value) => String(value),
      string(value, { column }) {
        // A negative amount starts like a formula, and must stay a number.
        if (columns[column!] !== 'text') {
          return value.startsWith('-') ? { value, escape_formulas: false } : value;
        }
        // A closing tab keeps it text without showing, and a program that trims gets it exactly.
        return /^[^=+@-]/.test(value) && looksNumeric(value) ? `${value}\t` : value;
      },
    },
  };
}

/**
 * Answers with one page of a list or, for `format=csv`, with all of its pages as a file. A batch is
 * fetched only as the reader takes the last, so a slow download holds no memory or connection.
 */
export async function listOrCsv<Query extends ExportQuery, P extends Page<object>>(
  { log }: Pick<Deps, 'log'>,
  { c, query }: { c: Context<Env>; query: Query },
  layout: CsvLayout<NoInfer<P>['items'][number]>,
  fetchPage: (query: Query) => Promise<P>,
): Promise<P | Response> {
  if (query.format !== 'csv') return fetchPage(query);

  const options = optionsFor(layout.columns);
  const batchAfter = (cursor?: string): Promise<P> =>
    fetchPage({ ...query, cursor, limit: BATCH_ROWS });
  // Fetched before any header is sent, so that an early failure is an ordinary error answer.
  let batch = await batchAfter();

  async function* text(): AsyncGenerator<string> {
    yield stringify(batch.items, { ...options, header: true, bom: true });
    while (batch.nextCursor) {
      batch = await batchAfter(batch.nextCursor);
      yield stringify(batch.items, options);
    }
  }

  const { outgoing } = c.env;
  outgoing.writeHead(200, {
    'Content-Type': `${CSV}; charset=utf-8`,
    'Content-Disposition': `attachment; filename="${csvFileName(layout.name, query)}"`,
  });
  // On a failure this cuts the connection, so part of a file is never taken for the whole.
  await pipeline(text, outgoing).catch((err) => log.warn({ err }, 'export cut short'));
  return RESPONSE_ALREADY_SENT;
}
