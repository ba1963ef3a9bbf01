import {
  createCondition,
  createOrdering,
  type QsoFilter,
  type QsoSort,
  SORT_COLUMNS,
  type SqlFragment,
} from './qsoQuery';

/** How many matches beyond the end of the page are sorted to find the cutoff. */
const SAMPLE_SIZE = 1_000;

export interface PageRequest {
  filter: QsoFilter;
  sort: QsoSort;
  offset: number;
  limit: number;
}

/**
 * Selects the ids of one page. The index is in date order, so any other order needs a scan, and
 * sorting a row costs more than scanning it. The newest matches are sorted first, and
 * the value that ends the page among them is the cutoff. Ties go to the newer QSO, so an older
 * match needs sorting only if its value precedes the cutoff.
 */
export function createPageQuery({ filter, sort, offset, limit }: PageRequest): SqlFragment {
  const { sql: condition, parameters } = createCondition(filter);
  const ordering = createOrdering(sort);
  const pageClauses = `ORDER BY ${ordering} LIMIT ${limit} OFFSET ${offset}`;
  if (sort.key === 'date') {
    return {
      sql: `SELECT id FROM qsos INDEXED BY qsosForList WHERE ${condition} ${pageClauses}`,
      parameters,
    };
  }

  const column = SORT_COLUMNS[sort.key];
  const selectRows = `SELECT id, startAt, ${column} FROM qsos INDEXED BY qsosForList`;
  const cutoff = '(SELECT * FROM cutoff)';
  const pageEnd = offset + limit;
  const sampleSize = pageEnd + SAMPLE_SIZE;
  return {
    sql: `
      WITH newest AS MATERIALIZED (
        ${selectRows} WHERE ${condition} ORDER BY startAt DESC, id DESC LIMIT ${sampleSize}
      ), cutoff AS MATERIALIZED (
        SELECT ${column} FROM newest ORDER BY ${ordering} LIMIT 1 OFFSET ${pageEnd - 1}
      ), older AS (
        ${selectRows}
        WHERE startAt <= (SELECT min(startAt) FROM newest HAVING count(*) = ${sampleSize})
          AND (${column} ${sort.isDescending ? '>' : '<'} ${cutoff} OR ${cutoff} IS NULL AND ${column} IS NOT NULL)
          AND ${condition}
        ORDER BY ${ordering} LIMIT ${pageEnd}
      )
      SELECT id FROM (SELECT * FROM newest UNION SELECT * FROM older) ${pageClauses}`,
    parameters: [...parameters, ...parameters],
  };
}
