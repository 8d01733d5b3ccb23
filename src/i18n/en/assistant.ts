export const assistant = {
  newConversation: 'New conversation',
  conversation: 'Conversation',
  conversations: 'Conversations',
  today: 'Today',
  yesterday: 'Yesterday',
  notAnswered: 'Not answered yet',
  empty: {
    title: 'No conversations yet',
    message:
      'Ask about ledgers, vendors, GST, TDS or ratios, or attach a document to check it against the books.',
    action: 'Ask a question',
  },
  placeholder: {
    title: 'Ask about your books',
    message: 'Choose a conversation, or start a new one.',
  },
  starters: {
    title: 'What would you like to know?',
    message:
      'Every figure comes from the books of {{company}}, with its sources.',
  },
  input: {
    label: 'Question',
    placeholder: 'Ask about your books',
    shortPlaceholder: 'Ask a question',
    send: 'Send',
    attach: 'Attach a file',
    dictate: 'Dictate',
    dictationHint:
      'Tap the microphone on your keyboard and speak. Nothing is sent until you tap Send.',
    offline: 'You’re offline. Your draft is kept until you can send it.',
    attachmentLimit: 'A question can have up to {{count}} files.',
    uploading: 'You can send once your files have uploaded.',
    uploadFailed: 'Retry or remove the file that didn’t upload.',
  },
  question: {
    sending: 'Working it out…',
    reading_one: 'Reading your file…',
    reading_other: 'Reading your files…',
    failed: 'Failed',
    failedWithReason: 'Failed. {{reason}}',
    edit: 'Edit',
  },
  outcomes: {
    no_data: 'Not found',
    needs_clarification: 'One question first',
    unsupported: 'Can’t answer that',
  },
  sources: 'Sources',
  page: 'p. {{page}}',
  showAll: 'Show all {{count}}',
  showFewer: 'Show fewer',
  notImported: 'Not imported',
  units: {
    percent: '{{value}}%',
    ratio: '{{value}}',
    days: '{{value}} days',
    count: '{{value}}',
  },
  deletion: {
    action: 'Delete conversation',
    title: 'Delete this conversation?',
    message:
      '“{{title}}” and its attachments will be deleted. This can’t be undone.',
    confirm: 'Delete',
    done: 'Conversation deleted',
  },
  shortcut: {
    title: 'Ask about your books',
    example: '“{{question}}”',
    subtitle: 'Ledgers, vendors, GST, TDS and ratios',
    askAbout: 'Ask about {{name}}',
    reason: {
      MoM: 'Why did {{name}} change this month?',
      QoQ: 'Why did {{name}} change this quarter?',
      YoY: 'Why did {{name}} change year on year?',
    },
    entries: 'Largest entries in {{name}} this month',
    trend: 'Monthly trend of {{name}}',
  },
} as const;
