import type { Language } from "@rules/languages"
import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from "@tanstack/react-query"
import { unwrapResponse, type Schemas } from "./client"
import { useAccountStorage, useApiClient } from "./data-context"

export type ArticleId = NonNullable<Schemas["AssistantAnswer"]["articleId"]>

export type ChatMessage = {
  role: "user" | "assistant"
  text: string
  language: Language
  at: string
  articleId?: ArticleId | null
}

/** Until the owner picks a `language`, answers use the app's. */
type Chat = { messages: ChatMessage[]; language?: Language }

const CHAT_KEY = "assistant-chat"
const EMPTY_CHAT: Chat = { messages: [] }
const MAX_STORED_MESSAGE_COUNT = 100
const MAX_SENT_MESSAGE_COUNT = 7

/** The chat is stored on this phone only. Undefined until it has been read. */
export function useStoredChat(): Chat | undefined {
  const storage = useAccountStorage()
  const { data, isError } = useQuery({
    queryKey: [CHAT_KEY],
    queryFn: async (): Promise<Chat> => {
      const json = await storage.getItem(CHAT_KEY)
      return json ? JSON.parse(json) : EMPTY_CHAT
    },
    staleTime: "static",
    meta: { isPersisted: false },
  })
  return data ?? (isError ? EMPTY_CHAT : undefined)
}

export function useChatActions(language: Language) {
  const apiClient = useApiClient()
  const storage = useAccountStorage()
  const queryClient = useQueryClient()

  const getChat = () => queryClient.getQueryData<Chat>([CHAT_KEY]) ?? EMPTY_CHAT

  function updateChat(changes: Partial<Chat>) {
    const chat = { ...getChat(), ...changes }
    queryClient.setQueryData([CHAT_KEY], chat)
    // A full disk costs only the history; the chat continues in memory.
    storage.setItem(CHAT_KEY, JSON.stringify(chat)).catch(() => undefined)
  }

  function appendMessage(content: Omit<ChatMessage, "language" | "at">) {
    const message = { ...content, language, at: new Date().toISOString() }
    const messages = [...getChat().messages, message]
    updateChat({ messages: messages.slice(-MAX_STORED_MESSAGE_COUNT) })
  }

  const { mutate: requestAnswer, error } = useMutation({
    mutationKey: [CHAT_KEY],
    mutationFn: () => {
      const messages = getChat()
        .messages.slice(-MAX_SENT_MESSAGE_COUNT)
        .map(({ role, text }) => ({ role, text }))
      return unwrapResponse(
        apiClient.POST("/assistant", { body: { messages, language } }),
      )
    },
    onSuccess: (answer) => appendMessage({ role: "assistant", ...answer }),
  })
  // Includes a request that began before the screen was closed and reopened.
  const pendingRequests = useMutationState({
    filters: { mutationKey: [CHAT_KEY], status: "pending" },
    select: ({ mutationId }) => mutationId,
  })

  return {
    isAnswering: pendingRequests.length > 0,
    error,
    askQuestion(text: string) {
      appendMessage({ role: "user", text })
      requestAnswer()
    },
    retryQuestion: () => requestAnswer(),
    setLanguage: (language: Language) => updateChat({ language }),
    clearMessages: () => updateChat({ messages: [] }),
  }
}
