import { searchQuerySchema, searchResultsSchema } from '../../core/api/search';
import type { ServerContext } from '../context';
import type { HttpApp } from '../http/httpApp';
import { createAirportSearch } from './airportSearch';

export function registerSearchModule(
  app: HttpApp,
  context: ServerContext,
): void {
  const searchAirport = createAirportSearch(context);

  app.get(
    '/search',
    {
      config: { access: 'public' },
      schema: {
        summary: "Search an airport's restaurants, cuisines and dishes",
        querystring: searchQuerySchema,
        response: { 200: searchResultsSchema },
      },
    },
    request => searchAirport(request.query),
  );
}
