export const forgot = {
  title: 'Lupa kata laluan',
  body: 'Masukkan e-mel akaun anda. Kami akan menghantar kod untuk menetapkan kata laluan baharu.',
  haveCode: 'Saya sudah ada kod',
  send: 'Hantar kod',
};
