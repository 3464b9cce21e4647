import { FakeStorage } from "@/dev/fakes/fake-storage"
import {
  FakeAppState,
  FakeNetwork,
  FakeRandomIds,
} from "@/dev/fakes/fake-system"
import { queryKeys } from "@/services/api/query-keys"
import { startAutomaticSync } from "@/services/session/automatic-sync"
import { createSessionStore } from "@/services/session/session-store"
import { applyPendingEdits } from "@/services/sync/pending-overlay"
import { shareRecordsById } from "@/services/sync/record-cache"
import { createRecordEdits } from "@/services/sync/record-edits"

import type { FakeApi } from "./fake-api"
import { buildToken, buildUser } from "./session"

/** Runs pending promises, and the fake timers that fall due in `durationMs`. */
export function advanceTime(durationMs = 0): Promise<void> {
  return jest.advanceTimersByTimeAsync(durationMs)
}

/** The data layer of one phone, without React. Needs jest's fake timers. */
export async function launchDevice(api: FakeApi, resource = "cards") {
  const adapters = {
    appState: new FakeAppState(),
    fileStorage: new FakeStorage(),
    network: new FakeNetwork(),
    randomIds: new FakeRandomIds(),
    secureStorage: new FakeStorage(),
  }
  let sessionStore
  let stopSync = () => {}
  const getScope = () => sessionStore.getState().scope

  /** Discards all state in memory, as when the system ends the process. */
  async function restart() {
    if (sessionStore) getScope().close()
    sessionStore = createSessionStore({ adapters, http: api.http })
    sessionStore.subscribe(({ scope }) => {
      stopSync()
      stopSync = startAutomaticSync(scope, adapters, api.http)
    })
    await sessionStore.getState().restoreSession()
  }

  function listRecords() {
    const { queryClient, editQueue } = getScope()
    return applyPendingEdits(
      queryClient.getQueryData(queryKeys[resource]) ?? [],
      editQueue.store.getState().pendingEdits,
    )
  }

  await restart()
  return {
    ...adapters,
    getScope,
    restart,
    listRecords,
    getRecord: (id) => listRecords().find((record) => record.id === id),
    getSessionState: () => sessionStore.getState(),
    getQueueState: () => getScope().editQueue.store.getState(),
    getEdits: () => createRecordEdits(getScope(), adapters.randomIds, resource),
    signIn: (id = "user-1", token = buildToken({ subject: id })) =>
      sessionStore.getState().startSession({ token, user: buildUser({ id }) }),
    refetchRecords: () =>
      getScope().queryClient.prefetchQuery({
        queryKey: queryKeys[resource],
        queryFn: () => getScope().recordApi.listRecords(resource),
        structuralSharing: shareRecordsById,
        staleTime: 0,
      }),
  }
}
