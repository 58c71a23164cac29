import type { SampleArticle } from './article';

export const SAMPLE_NEWS: SampleArticle[] = [
  {
    id: 'fake-messages',
    daysAgo: 2,
    words: {
      en: [
        'Beware of fake disconnection messages',
        'Some customers have had an SMS or WhatsApp message saying that their gas will be cut off tonight. It is not from us.',
        '- We never ask you to call a personal mobile number, or to install an app from a link.',
        '- We never ask for your code, UPI PIN or card details.',
        '- What you really owe is always on the Home screen of this app.',
        'If you have lost money, call your bank and the cyber crime helpline 1930 at once.',
      ],
      gu: [
        'કનેક્શન કાપવાના નકલી મેસેજથી સાવધાન',
        'કેટલાક ગ્રાહકોને SMS કે વૉટ્સઍપ પર મેસેજ આવ્યો છે કે આજે રાત્રે ગેસ કપાઈ જશે. આ મેસેજ અમારો નથી.',
        '- અમે કદી કોઈના અંગત મોબાઇલ પર ફોન કરવાનું કે લિંક પરથી ઍપ નાખવાનું કહેતા નથી.',
        '- અમે કદી તમારો કોડ, UPI પિન કે કાર્ડની વિગત માગતા નથી.',
        '- તમારી સાચી બાકી રકમ હંમેશાં આ ઍપના હોમ પર દેખાય છે.',
        'પૈસા ગયા હોય તો તરત તમારી બેંકને અને સાયબર ક્રાઇમ હેલ્પલાઇન 1930 પર ફોન કરો.',
      ],
      hi: [
        'कनेक्शन काटने के फ़र्ज़ी संदेशों से सावधान',
        'कुछ ग्राहकों को SMS या व्हाट्सऐप पर संदेश मिला है कि आज रात गैस कट जाएगी। यह संदेश हमारा नहीं है।',
        '- हम कभी किसी निजी मोबाइल पर फ़ोन करने या लिंक से ऐप डालने को नहीं कहते।',
        '- हम कभी आपका कोड, UPI पिन या कार्ड की जानकारी नहीं माँगते।',
        '- आपकी सही बकाया राशि हमेशा इस ऐप के होम पर दिखती है।',
        'पैसे चले गए हों तो तुरंत अपने बैंक को और साइबर अपराध हेल्पलाइन 1930 पर फ़ोन करें।',
      ],
    },
  },
  {
    id: 'domestic-price',
    daysAgo: 6,
    words: {
      en: [
        'A new price for household gas',
        'Gas for homes will go from ₹50.00 to ₹51.50 per SCM. The Rate Card shows the date.',
        'A home that uses 30 SCM in two months will pay about ₹47 more on each bill, with tax. Other prices stay as they are.',
      ],
      gu: [
        'ઘરવપરાશના ગેસનો નવો ભાવ',
        'ઘરના ગેસનો ભાવ પ્રતિ SCM ₹50.00થી વધીને ₹51.50 થશે. તારીખ ભાવપત્રકમાં આપેલી છે.',
        'બે મહિનામાં 30 SCM વાપરતા ઘરને દર બિલે ટેક્સ સાથે આશરે ₹47 વધુ થશે. બીજા ભાવમાં ફેરફાર નથી.',
      ],
      hi: [
        'घरेलू गैस का नया दाम',
        'घरेलू गैस का दाम ₹50.00 से बढ़कर ₹51.50 प्रति SCM होगा। तारीख दर सूची में दी गई है।',
        'दो महीने में 30 SCM खपत वाले घर को हर बिल पर टैक्स समेत करीब ₹47 ज़्यादा देने होंगे। बाकी दाम नहीं बदले हैं।',
      ],
    },
  },
  {
    id: 'navsari-network',
    daysAgo: 19,
    words: {
      en: [
        'Piped gas reaches more of Navsari',
        'Our pipeline now runs through Vijalpor and Jalalpor, and homes there can apply for a connection.',
        'Choose New Connection in this app. We will call you to fix a day for the survey.',
      ],
      gu: [
        'નવસારીના વધુ વિસ્તારોમાં પાઇપ ગેસ',
        'અમારી પાઇપલાઇન હવે વિજલપોર અને જલાલપોર સુધી પહોંચી છે. ત્યાંનાં ઘરો કનેક્શન માટે અરજી કરી શકે છે.',
        'આ ઍપમાં નવું કનેક્શન પસંદ કરો. સર્વેનો દિવસ નક્કી કરવા અમે ફોન કરીશું.',
      ],
      hi: [
        'नवसारी के और इलाकों में पाइप गैस',
        'हमारी पाइपलाइन अब विजलपोर और जलालपोर तक पहुँच गई है। वहाँ के घर कनेक्शन के लिए आवेदन कर सकते हैं।',
        'इस ऐप में नया कनेक्शन चुनें। सर्वे का दिन तय करने के लिए हम फ़ोन करेंगे।',
      ],
    },
  },
  {
    id: 'morbi-meters',
    daysAgo: 33,
    words: {
      en: [
        'Yearly meter checks for factories in Morbi',
        'Our engineers are checking the meters of industrial customers in Morbi. A check takes about two hours, and supply is not stopped.',
        'We will agree a time with your plant manager a week ahead.',
      ],
    },
  },
  {
    id: 'own-reading',
    daysAgo: 58,
    words: {
      en: [
        'Make your own bill from a meter reading',
        'Were you out when the meter reader came? Send the reading yourself, and get an exact bill at once.',
        'Open your account, choose Readings, and type the black digits on your meter.',
      ],
      gu: [
        'મીટર રીડિંગ આપીને જાતે બિલ બનાવો',
        'રીડિંગ લેવા આવ્યા ત્યારે તમે ઘરે નહોતા? જાતે રીડિંગ મોકલો અને તરત સાચું બિલ મેળવો.',
        'તમારું ખાતું ખોલો, રીડિંગ પસંદ કરો અને મીટરના કાળા આંકડા લખો.',
      ],
      hi: [
        'मीटर रीडिंग देकर खुद बिल बनाएँ',
        'रीडिंग लेने वाले आए तब आप घर पर नहीं थे? खुद रीडिंग भेजें और तुरंत सही बिल पाएँ।',
        'अपना खाता खोलें, रीडिंग चुनें और मीटर के काले अंक लिखें।',
      ],
    },
  },
];
