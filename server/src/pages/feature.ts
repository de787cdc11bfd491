import type { Context } from '../context';
import type { Feature } from '../feature';
import { deletion } from './deletion';
import { contentPolicy, renderPage } from './page';
import { privacy } from './privacy';
import { terms } from './terms';

const SITE = [terms, privacy, deletion];

export const pagesFeature = ({ settings }: Context): Feature => ({
  routes(serve) {
    for (const page of SITE) {
      const html = renderPage(page, SITE, settings);
      const headers = {
        'content-type': 'text/html; charset=utf-8',
        'content-security-policy': contentPolicy(page),
      };
      const route = {
        method: 'GET',
        url: page.path,
        summary: `Read “${page.title}” as a web page`,
        access: 'public',
      } as const;
      serve(route, async ({ reply }) => {
        await reply.headers(headers).send(html);
      });
    }
  },
});
