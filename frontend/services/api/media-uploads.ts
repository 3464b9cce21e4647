import { useEffect, useRef, useState } from "react"

import { moveItem } from "@/lib/move-item"
import { useAdapters } from "@/providers/adapters-provider"
import type { LocalFile } from "@/services/device/types/files"

import { useFileUpload } from "./media"

type UploadState =
  | { status: "uploading"; progress: number }
  | { status: "failed"; error: unknown }
  | { status: "uploaded"; key: string }

/** `file` is absent for a file that was already on the server. */
export type MediaUpload = { id: string; file?: LocalFile; state: UploadState }

export type MediaUploads = ReturnType<typeof useMediaUploads>

/** The ordered files of one form field, uploaded as soon as they are added. */
export function useMediaUploads(initialKeys: string[]) {
  const { randomIds } = useAdapters()
  const uploadFile = useFileUpload()
  const [items, setItems] = useState<MediaUpload[]>(() =>
    initialKeys.map((key) => ({ id: key, state: { status: "uploaded", key } })),
  )
  const [controllersById] = useState(() => new Map<string, AbortController>())
  // One at a time: on a slow connection, parallel uploads all stall together.
  const uploadQueue = useRef(Promise.resolve())

  useEffect(
    () => () => controllersById.forEach((controller) => controller.abort()),
    [controllersById],
  )

  function enqueueUpload(id: string, file: LocalFile) {
    const setState = (state: UploadState) =>
      setItems((current) =>
        current.map((item) => (item.id === id ? { ...item, state } : item)),
      )
    const onProgress = (progress: number) =>
      setState({ status: "uploading", progress })

    controllersById.get(id)?.abort()
    const controller = new AbortController()
    const { signal } = controller
    controllersById.set(id, controller)

    onProgress(0)
    uploadQueue.current = uploadQueue.current.then(async () => {
      if (signal.aborted) return
      try {
        const key = await uploadFile(file, { onProgress, signal })
        setState({ status: "uploaded", key })
      } catch (error) {
        if (!signal.aborted) setState({ status: "failed", error })
      }
    })
  }

  const keys = items.flatMap(({ state }) =>
    state.status === "uploaded" ? [state.key] : [],
  )

  return {
    items,
    keys,
    /** False while a file is uploading or has failed, so `keys` lacks it. */
    isSettled: keys.length === items.length,
    add(files: LocalFile[]) {
      for (const file of files) {
        const id = randomIds.createUuid()
        const state = { status: "uploading", progress: 0 } as const
        setItems((current) => [...current, { id, file, state }])
        enqueueUpload(id, file)
      }
    },
    retry({ id, file }: MediaUpload) {
      if (file) enqueueUpload(id, file)
    },
    remove({ id }: MediaUpload) {
      controllersById.get(id)?.abort()
      setItems((current) => current.filter((item) => item.id !== id))
    },
    move(fromIndex: number, toIndex: number) {
      setItems((current) => moveItem(current, fromIndex, toIndex))
    },
  }
}
