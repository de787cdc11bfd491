import type { Context } from '../context';
import type { Feature } from '../feature';
import { deletion } from './deletion';
import { renderPage } from './page';
import { privacy } from './privacy';
import { terms } from './terms';

const SITE = [terms, privacy, deletion];

export const pagesFeature = ({ settings }: Context): Feature => ({
  routes(serve) {
    for (const page of SITE) {
      const html = renderPage(page, SITE, settings);
      const route = {
        method: 'GET',
        url: page.path,
        summary: `Read “${page.title}” as a web page`,
        access: 'public',
      } as const;
      serve(route, async ({ reply }) => {
        await reply.type('text/html; charset=utf-8').send(html);
      });
    }
  },
});
