export const safety = {
  unmatch: {
    action: 'Match auflösen',
    description: 'Match und Chat beenden',
    title: 'Match mit {{name}} auflösen?',
    message:
      'Der Chat verschwindet für euch beide, und ihr werdet einander nicht mehr vorgeschlagen. Das lässt sich nicht rückgängig machen.',
    done: 'Das Match mit {{name}} ist aufgelöst.',
  },
  block: {
    action: 'Blockieren',
    description: 'Einander nicht mehr sehen',
    title: '{{name}} blockieren?',
    message:
      'Ihr seht und hört nichts mehr voneinander, und ein Match endet. Wir teilen die Blockierung nicht mit. Das lässt sich nicht rückgängig machen.',
    done: '{{name}} ist blockiert.',
  },
  report: {
    action: 'Melden',
    description: 'Spam, Fälschung oder Missbrauch melden',
    title: 'Profil melden',
    message:
      'Wir prüfen jede Meldung und sagen nicht, von wem sie kommt. Ihr seht einander nicht mehr, und ein Match endet.',
    reason: 'Grund',
    reasonRequired: 'Wähle einen Grund.',
    note: 'Anmerkung',
    notePlaceholder: 'Was ist passiert?',
    submit: 'Meldung senden',
    done: 'Danke. {{name}} ist gemeldet und ausgeblendet.',
  },
  reasons: {
    spam: { label: 'Spam', description: 'Werbung oder Massennachrichten' },
    fake: { label: 'Gefälschtes Profil', description: 'Falsche Identität oder Betrug' },
    abusive: { label: 'Missbrauch', description: 'Belästigung, Hass oder Anstößiges' },
    other: { label: 'Etwas anderes', description: 'Schreib uns mehr in der Anmerkung' },
  },
};
