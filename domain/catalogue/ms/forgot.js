export const forgot = {
  title: 'Lupa kata laluan',
  body: 'Masukkan e-mel akaun anda. Kami akan menghantar kod untuk menetapkan kata laluan baharu.',
  wrongAddress:
    'Tersalah taip alamat semasa mendaftar, atau tidak dapat membukanya lagi? Hubungi kami untuk membetulkannya.',
  haveCode: 'Saya sudah ada kod',
  send: 'Hantar kod',
};
