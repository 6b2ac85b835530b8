import { sql, type Kysely } from "kysely";

/** The rebuild that follows the migrations updates what is derived from the recounted totals. */
export async function up(database: Kysely<unknown>): Promise<void> {
  await sql`
    alter table ratings add column "isByOperator" boolean not null default false,
      add column "isReplyOutdated" boolean not null default false;

    update ratings set "isByOperator" = true from operators
    where (operators."userId", operators."venueId") = (ratings."userId", ratings."venueId");

    update wines set ("ratingSum", "ratingCount", "ratingAvg") = (
      select coalesce(sum(stars), 0), count(*), avg(stars::float8) from ratings
      where "wineId" = wines.id and not hidden and not "isByOperator"
    ) where id in (select "wineId" from ratings where "isByOperator");

    update venues set "ratingTotals" = (
      with counted as (
        select *, (wine + service + ambience + value) / 4.0 as score,
          to_char("updatedAt" at time zone 'UTC', 'YYYY-MM') as month
        from ratings
        where "venueId" = venues.id and type = 'venue' and not hidden and not "isByOperator"
      )
      select jsonb_build_object(
        'count', count(*),
        'sums', jsonb_build_object(
          'wine', coalesce(sum(wine), 0), 'service', coalesce(sum(service), 0),
          'ambience', coalesce(sum(ambience), 0), 'value', coalesce(sum(value), 0)
        ),
        'starCounts', array(
          select count(id) from generate_series(1, 5) as star
          left join counted on round(score) = star group by star order by star
        ),
        'months', (
          select coalesce(jsonb_object_agg(month, totals), '{}') from (
            select month, jsonb_build_object('count', count(*), 'sum', sum(score)) as totals
            from counted group by month
          ) as months
        )
      ) from counted
    ) where id in (select "venueId" from ratings where "isByOperator" and type = 'venue');

    update reports set resolved = true where "userId" in (select id from users where suspended);
  `.execute(database);
}
