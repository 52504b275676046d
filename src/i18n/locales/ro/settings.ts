export const settings = {
  title: 'Setări',
  signedInAs: 'Cont conectat',
  account: 'Cont',
  version: 'Bankstick {{version}}',
  signOut: {
    action: 'Deconectează-te',
    title: 'Te deconectezi?',
    syncedMessage:
      'Jurnalul are backup. Dispare acum de pe acest telefon și revine când te conectezi din nou.',
    unsyncedMessage:
      'O parte din jurnal nu are încă backup. Rămâne ascunsă pe acest telefon până te conectezi din nou ca {{email}}, așa că nu șterge aplicația.',
  },
  deleteAccount: {
    action: 'Șterge contul',
    title: 'Îți ștergi contul?',
    message:
      'Toate partidele, capturile, pozele și locurile contului {{email}} vor fi șterse de pe acest telefon și din backup.',
    subscriptionNotice:
      'Abonamentul nu se anulează astfel. Anulează-l în magazinul de aplicații, altfel vei plăti în continuare.',
    continue: 'Șterge-mi contul',
    confirmTitle: 'Ștergi tot jurnalul?',
    confirmMessage: 'Acțiunea este definitivă.',
    confirm: 'Șterge definitiv',
    done: 'Contul tău a fost șters',
    failed: 'Nu am putut confirma ștergerea. Verifică semnalul și încearcă din nou.',
  },
} as const;
