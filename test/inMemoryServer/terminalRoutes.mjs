import { randomUUID } from 'node:crypto';
import {
  addDays,
  formatLocalDate,
  isCountedScan,
  normalizeIdentifier,
  PLAN_SYNC_WINDOW_DAYS,
} from '@tallybay/domain';
import {
  hasSameContent,
  listReferences,
} from '../../server/src/inspections/uploadRules.js';
import { uploadSchema } from '../../server/src/inspections/uploadSchema.js';
import { listRecords, saveRecord } from './serverState.mjs';

export function createErrorResponse(status, code, message, details) {
  return { status, body: { code, message, ...details } };
}

export const UNAUTHORIZED_RESPONSE = createErrorResponse(
  401,
  'unauthorized',
  'The bearer token is missing, expired or revoked',
);

function isSameCode(storedCode, enteredCode = '') {
  return normalizeIdentifier(storedCode) === normalizeIdentifier(enteredCode);
}

function pickFields(record, fields) {
  return Object.fromEntries(fields.map(field => [field, record[field]]));
}

function createSession(state, user, terminal) {
  const token = randomUUID();
  state.sessionsByToken.set(token, {
    userId: user.id,
    terminalId: terminal.id,
  });
  return {
    token,
    user: pickFields(user, ['id', 'orgId', 'loginId', 'displayName', 'role']),
    terminal: pickFields(terminal, ['id', 'orgId', 'code', 'name', 'boundAt']),
    organization: state.organization,
  };
}

function handleLogin(state, { body }) {
  const { orgCode, loginId, password, terminalCode, deviceId = '' } = body;
  const user = listRecords(state, 'users').find(record =>
    isSameCode(record.loginId, loginId),
  );
  const isOwnOrganization = isSameCode(state.organization.code, orgCode);
  if (!isOwnOrganization || !user?.active || user.password !== password) {
    const message = 'orgCode, loginId or password is incorrect';
    return createErrorResponse(401, 'invalidCredentials', message);
  }
  const terminal = listRecords(state, 'terminals').find(record =>
    isSameCode(record.code, terminalCode),
  );
  if (!terminal?.active || (terminal.deviceId ?? deviceId) !== deviceId) {
    const message = `terminalCode "${terminalCode}" is not registered for this device`;
    return createErrorResponse(404, 'terminalNotRegistered', message);
  }
  const boundTerminal = saveRecord(state, 'terminals', {
    id: terminal.id,
    deviceId,
    boundAt: terminal.boundAt ?? new Date().toISOString(),
  });
  return { status: 200, body: createSession(state, user, boundTerminal) };
}

function handleMasterSync(state, { searchParams }) {
  const cursor = Number(searchParams.get('since')) || 0;
  const isCursorReset = !state.issuedMasterVersions.includes(cursor);
  const since = isCursorReset ? 0 : cursor;
  const today = formatLocalDate(new Date());
  const firstPlanDate = addDays(today, -PLAN_SYNC_WINDOW_DAYS);
  const listChanges = collection =>
    listRecords(state, collection).filter(
      record => state.masterVersionsByRecord.get(record) > since,
    );
  const body = {
    masterVersion: state.issuedMasterVersions.at(-1),
    ...(isCursorReset && { isCursorReset }),
    customers: listChanges('customers'),
    stores: listChanges('stores'),
    labelFormats: listChanges('labelFormats'),
    documentSettings: listChanges('documentSettings'),
    shippingPlans: listChanges('shippingPlans').filter(
      plan => plan.shipDate >= firstPlanDate,
    ),
  };
  return { status: 200, body };
}

function createRepeatResponse(storedInspection, upload) {
  const { id, revision } = upload;
  const message = `Inspection ${id} is stored at revision ${storedInspection.revision}`;
  return hasSameContent(storedInspection, upload)
    ? createErrorResponse(409, 'alreadyReceived', message, { id, revision })
    : createErrorResponse(
        422,
        'contentConflict',
        `${message} with other scans`,
      );
}

function handleUpload(state, { body }, session) {
  const { data: upload, error } = uploadSchema.safeParse(body);
  if (error) {
    const [{ path, message }] = error.issues;
    const field = path.join('.');
    return createErrorResponse(
      400,
      'validationFailed',
      `${field}: ${message}`,
      {
        fieldErrors: { [field]: message },
      },
    );
  }
  const unknownReference = (
    upload.cancelled ? [] : listReferences(upload)
  ).find(({ collection, id }) => !state.collections[collection].has(id));
  if (unknownReference) {
    const message = `${unknownReference.field} "${unknownReference.id}" is not in this organization`;
    return createErrorResponse(422, 'unknownReference', message);
  }
  const { id, revision, cancelled = false, scans = [] } = upload;
  const storedInspection = state.inspectionsById.get(id);
  if (storedInspection && storedInspection.revision >= revision) {
    return createRepeatResponse(storedInspection, upload);
  }
  state.inspectionsById.set(id, {
    ...upload,
    cancelled,
    scans,
    totalCases: scans.filter(isCountedScan).length,
    sentByUserId: session.userId,
  });
  return { status: 200, body: { id, revision } };
}

function findSession(state, token) {
  const session = state.sessionsByToken.get(token);
  const { users, terminals } = state.collections;
  const isActive =
    users.get(session?.userId)?.active &&
    terminals.get(session?.terminalId)?.active;
  return isActive ? session : null;
}

function requireSession(handleRequest) {
  return (state, request) => {
    const session = findSession(state, request.token);
    return session
      ? handleRequest(state, request, session)
      : UNAUTHORIZED_RESPONSE;
  };
}

const ROUTE_HANDLERS = {
  'POST /auth/login': handleLogin,
  'GET /masters': requireSession(handleMasterSync),
  'POST /inspections': requireSession(handleUpload),
};

/** Applies `request` to `state` and returns `{ status, body }`. */
export function routeRequest(state, request) {
  const route = `${request.method} ${request.path}`;
  return (
    ROUTE_HANDLERS[route]?.(state, request) ??
    createErrorResponse(404, 'notFound', `Route ${route} does not exist`)
  );
}
