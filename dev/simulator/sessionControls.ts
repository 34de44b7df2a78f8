import {
  HistoryReadRequest,
  HistoryReadResponse,
  type OPCUAServer,
  type ServerSession,
} from 'node-opcua';

import type { SessionControls } from './simulatorTypes';

function trackHistoryContinuationPoints(server: OPCUAServer): Set<string> {
  const continuationPoints = new Set<string>();
  server.on('request', (request) => {
    if (!(request instanceof HistoryReadRequest)) return;
    for (const { continuationPoint } of request.nodesToRead ?? []) {
      if (continuationPoint?.length) continuationPoints.delete(continuationPoint.toString('hex'));
    }
  });
  server.on('response', (response) => {
    if (!(response instanceof HistoryReadResponse)) return;
    for (const { continuationPoint } of response.results ?? []) {
      if (continuationPoint?.length) continuationPoints.add(continuationPoint.toString('hex'));
    }
  });
  return continuationPoints;
}

export function createSessionControls(server: OPCUAServer): SessionControls {
  const continuationPoints = trackHistoryContinuationPoints(server);

  const requestCounts = new Map<string, number>();
  server.on('request', ({ schema }) => {
    requestCounts.set(schema.name, (requestCounts.get(schema.name) ?? 0) + 1);
  });

  const sessions = new Set<ServerSession>();
  server.on('create_session', (session) => sessions.add(session));
  server.on('session_closed', (session) => sessions.delete(session));

  return {
    getSessionCount: () => server.currentSessionCount,
    getSubscriptionCount: () => server.currentSubscriptionCount,
    getRequestCount: (serviceName) => requestCounts.get(`${serviceName}Request`) ?? 0,
    getHistoryContinuationPointCount: () => continuationPoints.size,
    deleteSubscriptions() {
      for (const session of sessions) {
        session.publishEngine.subscriptions.forEach(({ id }) => session.deleteSubscription(id));
      }
    },
    deleteSessions() {
      for (const session of sessions) {
        server.engine.closeSession(session.authenticationToken, true, 'Forcing');
      }
    },
  };
}
