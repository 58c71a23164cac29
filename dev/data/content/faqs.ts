import type { SampleArticle } from './article';

export const SAMPLE_FAQS: SampleArticle[] = [
  {
    id: 'customer-number',
    words: {
      en: [
        'Where do I find my customer number?',
        'It is the 10-digit number at the top of any gas bill. You need it to link your account, or to use Quick Pay.',
      ],
      gu: [
        'મારો ગ્રાહક નંબર ક્યાં મળશે?',
        'ગેસના કોઈ પણ બિલમાં ઉપર લખેલો 10 આંકડાનો નંબર. ખાતું જોડવા કે સાઇન ઇન વગર બિલ ચૂકવવા તે જોઈશે.',
      ],
      hi: [
        'मेरा ग्राहक नंबर कहाँ मिलेगा?',
        'गैस के किसी भी बिल में ऊपर लिखा 10 अंकों का नंबर। खाता जोड़ने या बिना साइन इन किए भुगतान करने के लिए यह चाहिए।',
      ],
    },
  },
  {
    id: 'money-left',
    words: {
      en: [
        'Money left my bank, but the bill is unpaid. What now?',
        'Please do not pay again. Sometimes a bank takes a few hours to confirm a payment. We keep asking, and the bill is marked paid as soon as it does.',
        'If nothing has changed after a day, send us a complaint with the payment’s reference.',
      ],
      gu: [
        'બેંકમાંથી પૈસા કપાયા, પણ બિલ બાકી બતાવે છે. હવે શું?',
        'ફરી ચુકવણી ન કરશો. ક્યારેક બેંકને ખાતરી આપતાં થોડા કલાક લાગે છે. અમે પૂછતા રહીએ છીએ, અને ખાતરી મળતાં જ બિલ ચૂકવાયેલું દેખાશે.',
        'એક દિવસ પછી પણ ફેર ન પડે તો ચુકવણીના સંદર્ભ નંબર સાથે ફરિયાદ કરો.',
      ],
      hi: [
        'बैंक से पैसे कट गए, पर बिल बकाया दिख रहा है। अब क्या करूँ?',
        'दोबारा भुगतान न करें। कभी-कभी बैंक को पुष्टि करने में कुछ घंटे लगते हैं। हम पूछते रहते हैं, और पुष्टि मिलते ही बिल चुका हुआ दिखेगा।',
        'एक दिन बाद भी कुछ न बदले तो भुगतान के संदर्भ नंबर के साथ शिकायत करें।',
      ],
    },
  },
  {
    id: 'bill-sum',
    words: {
      en: [
        'How is my bill worked out?',
        '1. The earlier meter reading is taken from the new one. That is the gas you used, in SCM.',
        '2. This is multiplied by the price on the Rate Card.',
        '3. The fixed charge and tax are added.',
        'Anything unpaid from earlier bills is shown beside the total, never inside it.',
      ],
      gu: [
        'મારું બિલ કેવી રીતે ગણાય છે?',
        '1. નવા મીટર રીડિંગમાંથી જૂનું બાદ થાય છે. એ તમારો SCMમાં વપરાશ.',
        '2. તેને ભાવપત્રકના ભાવથી ગુણવામાં આવે છે.',
        '3. તેમાં ફિક્સ ચાર્જ અને ટેક્સ ઉમેરાય છે.',
        'જૂનાં બિલની બાકી રકમ કુલ રકમથી અલગ બતાવાય છે.',
      ],
      hi: [
        'मेरा बिल कैसे बनता है?',
        '1. नई मीटर रीडिंग में से पुरानी घटाई जाती है। यह SCM में आपकी खपत है।',
        '2. इसे दर सूची के दाम से गुणा किया जाता है।',
        '3. इसमें स्थायी शुल्क और टैक्स जुड़ते हैं।',
        'पुराने बिलों की बकाया राशि कुल राशि से अलग दिखाई जाती है।',
      ],
    },
  },
  {
    id: 'high-bill',
    words: {
      en: [
        'Why is my bill higher than usual?',
        'Most homes use more gas in winter, above all with a geyser. The consumption chart shows how much you used at the same time last year.',
        'Compare the closing reading on the bill with your meter. If the meter shows less, send a complaint with a photo of it.',
      ],
      gu: [
        'મારું બિલ આ વખતે વધારે કેમ આવ્યું?',
        'શિયાળામાં, ખાસ કરીને ગીઝર હોય ત્યારે, ગેસ વધુ વપરાય છે. ગયા વર્ષે આ સમયે કેટલો વપરાશ હતો તે ચાર્ટમાં દેખાશે.',
        'બિલનું છેલ્લું રીડિંગ તમારા મીટર સાથે સરખાવો. મીટર ઓછું બતાવે તો તેના ફોટા સાથે ફરિયાદ કરો.',
      ],
      hi: [
        'इस बार मेरा बिल ज़्यादा क्यों आया?',
        'सर्दियों में, खासकर गीज़र होने पर, गैस ज़्यादा लगती है। पिछले साल इसी समय की खपत चार्ट में दिखती है।',
        'बिल की आखिरी रीडिंग अपने मीटर से मिलाएँ। मीटर कम दिखाए तो उसकी फ़ोटो के साथ शिकायत करें।',
      ],
    },
  },
  {
    id: 'read-meter',
    words: {
      en: [
        'How do I read my meter?',
        'Read the digits on the black background, from left to right. Leave out the red ones, which are only parts of a unit.',
      ],
      gu: [
        'મીટરનું રીડિંગ કેવી રીતે લેવું?',
        'કાળા ભાગના આંકડા ડાબેથી જમણે વાંચો. લાલ આંકડા છોડી દો, તે એક યુનિટના ભાગ જ છે.',
      ],
      hi: [
        'मीटर की रीडिंग कैसे लें?',
        'काले हिस्से के अंक बाएँ से दाएँ पढ़ें। लाल अंक छोड़ दें, वे बस एक यूनिट के हिस्से हैं।',
      ],
    },
  },
  {
    id: 'part-payment',
    words: {
      en: [
        'Can I pay part of a bill, or pay in advance?',
        'Yes. While something is due, you can change the amount before you pay. Anything extra stays on your account, and goes to your next bill.',
      ],
      gu: [
        'બિલની થોડી રકમ કે એડવાન્સ ચૂકવી શકાય?',
        'હા. રકમ બાકી હોય ત્યારે ચૂકવતાં પહેલાં તમે તે બદલી શકો છો. વધારાની રકમ ખાતામાં જમા રહે છે અને આવતા બિલમાં વપરાય છે.',
      ],
      hi: [
        'क्या बिल का कुछ हिस्सा या अग्रिम दे सकते हैं?',
        'हाँ। कुछ बकाया हो तो भुगतान से पहले आप राशि बदल सकते हैं। ज़्यादा दी गई राशि खाते में जमा रहती है और अगले बिल में लगती है।',
      ],
    },
  },
  {
    id: 'family',
    words: {
      en: [
        'Can my family or my tenant see and pay the bills?',
        'Yes. Open your account, choose Guests, and invite up to five people. A guest can see bills and pay them, and can change nothing.',
      ],
      gu: [
        'પરિવારજન કે ભાડૂત બિલ જોઈ અને ચૂકવી શકે?',
        'હા. તમારું ખાતું ખોલો અને પાંચ સુધી મહેમાનોને આમંત્રણ આપો. મહેમાન બિલ જોઈ અને ચૂકવી શકે છે, પણ કંઈ બદલી શકતા નથી.',
      ],
      hi: [
        'क्या परिवार वाले या किरायेदार बिल देख और चुका सकते हैं?',
        'हाँ। अपना खाता खोलें और पाँच तक अतिथियों को निमंत्रण दें। अतिथि बिल देख और चुका सकते हैं, पर कुछ बदल नहीं सकते।',
      ],
    },
  },
  {
    id: 'geyser-point',
    words: {
      en: [
        'How do I get a gas point for a geyser?',
        'Open your account and raise a service request. You see the fee first, and choose a day that suits you.',
        'If you cancel before the visit is scheduled, the whole fee comes back to you.',
      ],
      gu: [
        'ગીઝર માટે ગેસ પોઇન્ટ કેવી રીતે મળે?',
        'તમારું ખાતું ખોલીને સેવા વિનંતી કરો. ફી પહેલાં જ દેખાશે, અને તમે અનુકૂળ દિવસ પસંદ કરી શકશો.',
        'મુલાકાત નક્કી થાય તે પહેલાં રદ કરશો તો પૂરી ફી પાછી મળશે.',
      ],
      hi: [
        'गीज़र के लिए गैस पॉइंट कैसे लगवाएँ?',
        'अपना खाता खोलकर सेवा अनुरोध करें। शुल्क पहले ही दिख जाएगा, और आप अपनी सुविधा का दिन चुन सकेंगे।',
        'आने का दिन तय होने से पहले रद्द करेंगे तो पूरा शुल्क वापस मिलेगा।',
      ],
    },
  },
  {
    id: 'going-away',
    words: {
      en: [
        'We will be away for months. Should the gas be disconnected?',
        'For a long absence, ask for a temporary disconnection under service requests. Any amount due must be paid first.',
        'For a short trip, it is enough to close the valve beside the meter.',
      ],
      gu: [
        'અમે મહિનાઓ સુધી બહાર જવાના છીએ. ગેસ બંધ કરાવવો પડે?',
        'લાંબા સમય માટે સેવા વિનંતીમાં જઈને કનેક્શન કામચલાઉ બંધ કરાવો. તે પહેલાં બાકી રકમ ચૂકવવી પડશે.',
        'થોડા દિવસ માટે જતા હો તો મીટર પાસેનો વાલ્વ બંધ કરવો પૂરતો છે.',
      ],
      hi: [
        'हम महीनों के लिए बाहर जा रहे हैं। क्या गैस बंद करवानी चाहिए?',
        'लंबे समय के लिए सेवा अनुरोध में जाकर कनेक्शन अस्थायी रूप से बंद करवाएँ। पहले बकाया राशि चुकानी होगी।',
        'कुछ दिनों के लिए जा रहे हों तो मीटर के पास वाला वाल्व बंद करना काफ़ी है।',
      ],
    },
  },
];
