// Malaysia's Personal Data Protection Act asks for the notice in both Malay and English.
export const privacy = {
  title: 'Privacy notice',
  language: 'Language',
  languages: { en: 'English', ms: 'Bahasa Melayu' },
  en: [
    [
      'What we collect',
      'You give us your name, e-mail address, mobile number and password, and the details of each vehicle and booking. The app also sends a random identifier for notifications. We collect no analytics and no location.',
    ],
    [
      'Why we need it',
      'To run your account, ship your vehicle, show you its progress and contact you about it. Notes and reasons are optional. Without the rest we cannot take a booking.',
    ],
    [
      'Who sees it',
      'Our port staff see your name, mobile number and bookings, and your e-mail address if you ask for deletion. Our mail provider handles the e-mail with your reset code. We do not sell your data or use it for marketing.',
    ],
    [
      'How we keep it',
      'It is encrypted on its way to us, and your password is stored only as a hash. A copy of your bookings stays on your device until you sign out. We keep your data until you ask us to delete it; backup copies go when they are replaced.',
    ],
    [
      'Your rights',
      'Under the Personal Data Protection Act 2010 you may see and correct your data, limit its use or withdraw your consent. Use Profile to change your details or request deletion. For any other request or a complaint, speak to our staff at Port Klang, Kota Kinabalu or Kuching.',
    ],
  ],
  ms: [
    [
      'Data yang kami kumpul',
      'Anda memberi kami nama, alamat e-mel, nombor telefon bimbit dan kata laluan anda, serta butiran setiap kenderaan dan tempahan. Aplikasi ini juga menghantar pengecam rawak untuk pemberitahuan. Kami tidak mengumpul data analitik atau lokasi.',
    ],
    [
      'Tujuan',
      'Untuk mengendalikan akaun anda, menghantar kenderaan anda, menunjukkan statusnya dan menghubungi anda mengenainya. Nota dan sebab adalah pilihan. Tanpa maklumat yang lain, kami tidak dapat menerima tempahan.',
    ],
    [
      'Siapa yang melihatnya',
      'Kakitangan pelabuhan kami melihat nama, nombor telefon bimbit dan tempahan anda, serta alamat e-mel anda jika anda memohon pemadaman. Penyedia e-mel kami mengendalikan e-mel yang mengandungi kod tetapan semula anda. Kami tidak menjual data anda atau menggunakannya untuk pemasaran.',
    ],
    [
      'Cara kami menyimpannya',
      'Data disulitkan semasa dihantar kepada kami, dan kata laluan anda hanya disimpan dalam bentuk cincangan. Salinan tempahan anda kekal pada peranti anda sehingga anda log keluar. Kami menyimpan data anda sehingga anda meminta ia dipadam; salinan sandaran hilang apabila digantikan.',
    ],
    [
      'Hak anda',
      'Di bawah Akta Perlindungan Data Peribadi 2010, anda boleh mengakses dan membetulkan data anda, mengehadkan penggunaannya atau menarik balik persetujuan anda. Gunakan halaman Profile untuk mengubah butiran atau memohon pemadaman. Untuk permintaan lain atau aduan, hubungi kakitangan kami di Pelabuhan Klang, Kota Kinabalu atau Kuching.',
    ],
  ],
};
