import {Eta} from 'eta';
import type {FastifyReply} from 'fastify';
import {VIEWS_FOLDER} from '../paths';

const eta = new Eta({views: VIEWS_FOLDER, cache: true});

// No form-action: checkout's form is redirected to the gateway's own page.
const PAGE_POLICY =
  "default-src 'none'; script-src 'none'; style-src 'self'; img-src 'self' data:; base-uri 'none'; frame-ancestors 'none'";

export const renderView = (view: string, data: object) =>
  eta.render(view, data);

export const sendPage = (reply: FastifyReply, view: string, data: object) =>
  reply
    .type('text/html; charset=utf-8')
    .header('content-security-policy', PAGE_POLICY)
    .send(renderView(view, data));
