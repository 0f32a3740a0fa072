export const legal = {
  summaryTitle: 'Kurz gesagt',
  operatorTitle: 'Betreiber',
  contactSupport: 'Support kontaktieren',
  noMailApp: 'Keine Mail-App eingerichtet. Schreib an {{supportEmail}}.',
  terms: {
    title: 'Nutzungsbedingungen',
    summary:
      'Roundmate ist kostenlos. Sei, wer du zu sein angibst, und behandle andere professionell. Missbräuchliche Inhalte und missbräuchliches Verhalten dulden wir nicht.',
    sections: [
      {
        heading: 'Der Dienst',
        paragraphs: [
          '{{operatorName}} („wir“) betreibt Roundmate. Hier finden Startups, Investoren und Unternehmen zueinander und chatten. Mit dem Erstellen eines Kontos stimmst du diesen Bedingungen zu.',
          'Es gibt keine Gebühren, Käufe oder Provisionen.',
        ],
      },
      {
        heading: 'Dein Konto',
        paragraphs: [
          'Du musst mindestens 18 Jahre alt sein, Roundmate beruflich nutzen und für die Organisation in deinem Profil sprechen dürfen. Halte dein Profil korrekt und dein Passwort geheim.',
        ],
      },
      {
        heading: 'Null Toleranz bei Missbrauch',
        paragraphs: [
          'Wir dulden weder anstößige Inhalte noch missbräuchliches Verhalten. Dazu zählen Belästigung, Drohungen, Hass, sexuelle oder gewalttätige Inhalte, Betrug, falsche Identitäten, Spam und alles, was rechtswidrig ist oder Rechte anderer verletzt.',
          'Du darfst keine Daten anderer Mitglieder sammeln, den Dienst nicht automatisiert nutzen und ihn nicht stören.',
        ],
      },
      {
        heading: 'Melden und Blockieren',
        paragraphs: [
          'Du kannst ein Mitglied in seinem Profil oder in eurem Chat melden oder blockieren. In beiden Fällen seht ihr einander sofort und dauerhaft nicht mehr.',
          'Wir prüfen Meldungen innerhalb von 24 Stunden, entfernen Inhalte, die gegen diese Bedingungen verstoßen, und sperren das zugehörige Konto. Wenn du eine Entscheidung für falsch hältst, schreib an {{supportEmail}}.',
        ],
      },
      {
        heading: 'Deine Inhalte',
        paragraphs: [
          'Deine Texte und Bilder bleiben deine. Du erlaubst uns, sie zu speichern, zu verkleinern und anderen Mitgliedern zu zeigen, soweit der Dienst es erfordert. Lade nur hoch, was du verwenden darfst, und nenne Gründerinnen und Gründer nur mit ihrem Einverständnis.',
        ],
      },
      {
        heading: 'Keine Beratung und keine Garantie',
        paragraphs: [
          'Wir leisten keine Anlageberatung und sind an keinem Geschäft beteiligt. Der Fit-Wert vergleicht nur die Angaben zweier Profile, und wir prüfen diese Angaben nicht.',
          '„Verifiziert“ bedeutet nur, dass ein Mitglied eine E-Mail unter der genannten Domain empfangen hat. Prüfe selbst, bevor du Vertrauliches teilst oder Geld sendest.',
        ],
      },
      {
        heading: 'Verfügbarkeit und Haftung',
        paragraphs: [
          'Wir können nicht zusagen, dass der Dienst jederzeit verfügbar ist. Wir haften bei Vorsatz, grober Fahrlässigkeit, Schäden an Leben, Körper oder Gesundheit und soweit das Gesetz keine Begrenzung erlaubt, darüber hinaus nicht.',
        ],
      },
      {
        heading: 'Beendigung und Änderungen',
        paragraphs: [
          'Du kannst dein Konto jederzeit im Tab „Ich“ löschen. Wesentliche Änderungen dieser Bedingungen kündigen wir an, bevor sie gelten.',
        ],
      },
    ],
  },
  privacy: {
    title: 'Datenschutzerklärung',
    summary:
      'Wir speichern, was nötig ist, um Profile vorzuschlagen und deine Nachrichten zuzustellen. Es gibt keine Werbung und kein Tracking, und wir verkaufen keine Daten. Dein genauer Standort verlässt dein Handy nie.',
    sections: [
      {
        heading: 'Wer verantwortlich ist',
        paragraphs: [
          'Verantwortlich für deine Daten ist {{operatorName}}. Du erreichst uns unter {{supportEmail}} oder unter der Anschrift unten.',
        ],
      },
      {
        heading: 'Was wir speichern',
        paragraphs: [
          'Konto: deine E-Mail-Adresse und ob sie bestätigt ist, einen Hash deines Passworts, deine Sprache und Mitteilungseinstellung, deine Sitzungen und ein Push-Token für jedes Gerät, das eines hat.',
          'Profil: alles, was du eingibst, auch Namen und Kurzbiografien des Gründungsteams, und deine Bilder. Metadaten wie den Aufnahmeort entfernen wir beim Hochladen.',
          'Standort: die Stadt, die du wählst, und die Koordinaten ihres Zentrums. Wenn du dich orten lässt, ermittelt die App die nächste Stadt auf deinem Handy und sendet nur diese.',
          'Aktivität: deine Filter, Likes und übersprungenen Profile, Matches, Nachrichten und deinen Lesestand, Communitys, die Zeitpunkte falscher Community-Codes sowie deine Blockierungen und Meldungen.',
          'Technische Daten: ein Protokoll der Anfragen mit deiner Konto-ID und ohne Nachrichtentext sowie kurzlebige Zähler je IP-Adresse und Konto, die Missbrauch begrenzen.',
        ],
      },
      {
        heading: 'Wozu wir es verwenden',
        paragraphs: [
          'Konto, Profil und Aktivität verwenden wir, um den Dienst zu erbringen (Art. 6 Abs. 1 lit. b DSGVO). Vorschläge sortieren wir nach einem Wert aus Branchen, Phase, Betrag, gemeinsamen Communitys und Kooperationsmodellen. Jedes Profil zeigt, wie sein Wert zustande kommt.',
          'Meldungen, technische Daten und Absturzberichte verwenden wir aus berechtigtem Interesse an einem sicheren und funktionierenden Dienst (Art. 6 Abs. 1 lit. f DSGVO).',
        ],
      },
      {
        heading: 'Was andere Mitglieder sehen',
        paragraphs: [
          'Startups sehen Investoren und Unternehmen und umgekehrt. Sie sehen dein Profil, deine Stadt, die Entfernung in ganzen Kilometern, eure gemeinsamen Communitys und dein Like. Deine E-Mail-Adresse und wen du überspringst, sehen sie nie. Wer den Link zu einem deiner Bilder hat, kann es öffnen.',
          'Deine Matches sehen deine Nachrichten und ob du ihre gelesen hast. Sie sehen dein Profil auch, während es pausiert ist. Nachrichten sind nicht Ende-zu-Ende-verschlüsselt, und wir können einen Chat lesen, um eine Meldung zu prüfen.',
        ],
      },
      {
        heading: 'Wer sonst Daten erhält',
        paragraphs: [
          'Unsere Hosting- und E-Mail-Anbieter verarbeiten Daten in unserem Auftrag. Push-Mitteilungen laufen über Apple oder Google und nennen das andere Mitglied, enthalten aber keinen Nachrichtentext.',
          'Bei einem Fehler kann die App einen Bericht an Firebase Crashlytics von Google senden, der in den USA verarbeitet werden kann. Er enthält den Fehler, Angaben zu Gerät und App, eine Installations-ID und deine Konto-ID.',
        ],
      },
      {
        heading: 'Wie lange wir es aufbewahren',
        paragraphs: [
          'Wir bewahren deine Daten auf, bis du sie änderst oder dein Konto löschst. Eine Sitzung endet nach 180 Tagen ohne Nutzung, ein gemailter Code verfällt nach 15 Minuten. Ein Upload, den dein Profil nicht verwendet, wird nach 30 Tagen entfernt.',
          'Mit deinem Konto löschen wir E-Mail-Adresse, Passwort, Profil, Bilder, Swipes, Filter, Mitgliedschaften und Push-Tokens. Sicherungskopien enthalten sie, bis sie ersetzt werden.',
          'Nachrichten, Meldungen und Blockierungen bleiben erhalten, verknüpft mit einer Konto-ID ohne Namen. Deine Matches können eure Chats weiter lesen, und die Nachrichten eines beendeten Matches bleiben gespeichert, damit wir Meldungen prüfen können.',
        ],
      },
      {
        heading: 'Auf deinem Handy',
        paragraphs: [
          'Die App legt deine Sitzung im sicheren Speicher des Handys ab und behält aktuelle Karten, Matches, Nachrichten, Entwürfe und ungesendete Änderungen, damit sie offline funktioniert. Beim Abmelden werden sie gelöscht.',
        ],
      },
      {
        heading: 'Deine Rechte',
        paragraphs: [
          'Im Tab „Ich“ kannst du dein Profil bearbeiten, Mitteilungen abschalten und dein Konto löschen. Außerdem hast du das Recht auf Auskunft, Berichtigung, Löschung, Einschränkung, Datenübertragbarkeit und Widerspruch: Schreib an {{supportEmail}}. Du kannst dich bei einer Datenschutzbehörde beschweren.',
        ],
      },
    ],
  },
};
