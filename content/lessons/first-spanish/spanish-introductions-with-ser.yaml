takeaway: With soy, eres and es you can say and ask who someone is and where they are from, usually with no word for I or you.
keywords: [Spanish, introduce yourself, my name is, soy, ser, where are you from, to be, mucho gusto]
steps:
  meeting:
    title: Two strangers meet
    text: Listen, and work out what they are saying. Which word means "I"?
    reveal: "**None of them.** *Soy* means \"I am\" all by itself. *De* is \"from\", and *mucho gusto* is \"pleased to meet you\"."
    audio:
      - { label: Ana, alt: O-lah. soy AH-nah. soy deh CHEE-leh, say: "Hola, soy Ana. Soy de Chile.", language: es-MX }
      - { label: Luis, alt: MOO-cho GOOS-to. soy lweess, say: "Mucho gusto. Soy Luis.", language: es-MX }
    figure:
      alt: Ana says "Hola, soy Ana. Soy de Chile." Luis replies "Mucho gusto. Soy Luis."
      drawing:
        height: 146
        svg: |
          <g transform="translate(36 40) scale(1.2)"><path d="M-22 20C-28 -34 28 -34 22 20Z" fill=#7A4A2B/><circle r=18 fill=#D9A074/><path d="M-19 0C-22 -28 22 -28 19 0Q10 -6 6 -12Q-6 -4 -19 0Z" fill=#7A4A2B/><circle cx=-6 cy=2 r=1.8 fill=black/><circle cx=6 cy=2 r=1.8 fill=black/><path d="M-5 9q5 4 10 0" color=black sw=1.3/></g><path d="M92 8H236q12 0 12 12V54q0 12 -12 12H92q-12 0 -12 -12V48L68 42L80 34V20q0 -12 12 -12Z" color=teal/><text x=164 y=37 size=16>Hola, <b>soy</b> Ana.<br/><b>Soy</b> de Chile.</text>
          <g transform="translate(284 110) scale(1.2)"><circle r=18 fill=#D9A074/><path d="M-19 0C-22 -28 22 -28 19 0Q10 -6 6 -12Q-6 -4 -19 0Z" fill=#4A3A30/><circle cx=-6 cy=2 r=1.8 fill=black/><circle cx=6 cy=2 r=1.8 fill=black/><path d="M-5 9q5 4 10 0" color=black sw=1.3/></g><path d="M84 80H228q12 0 12 12v14l12 8l-12 6v6q0 12 -12 12H84q-12 0 -12 -12V92q0 -12 12 -12Z" color=purple/><text x=156 y=109 size=16>Mucho gusto.<br/><b>Soy</b> Luis.</text>
  three-forms:
    text: The verb **ser**, "to be", changes with the person, as English does in "am, are, is". Since each form already shows who is meant, Spanish usually leaves out *yo* (I), *tú* (you), *él* (he) and *ella* (she). Here Ana is talking to Luis.
    audio:
      - { label: "soy, eres, es", alt: "soy, EH-ress, ess", say: "Soy Ana. Eres Luis. Es Marta.", language: es-MX }
    figure:
      alt: Ana says "soy" about herself, "eres" about Luis, whom she is talking to, and "es" about Marta, who stands further off.
      drawing:
        height: 190
        sliders:
          s: { label: Ana talks about, stages: [herself, her listener, someone else], value: 0 }
        let: { xs: [56, 152, 270], hair: ['#7A4A2B', '#4A3A30', '#C9CCD2'], names: [Ana, Luis, Marta], shirts: [teal-mid, purple-mid, orange-mid], verbs: [Soy, Eres, Es], glosses: [I am, You are, She is] }
        svg: |
          <path d="M24 4H176q12 0 12 12V42q0 12 -12 12H66L56 66L48 54H24q-12 0 -12 -12V16q0 -12 12 -12Z" color=teal/>
          <rect x={xs[s]-38} y=72 w=76 h=114 rx=14 color=blue/>
          <repeat n=3><path d="M{xs[i]-24} 158v-14q0 -20 24 -20t24 20v14Z" fill={shirts[i]}/><g transform="translate({xs[i]} 105)"><path if="i != 1" d="M-22 20C-28 -34 28 -34 22 20Z" fill={hair[i]}/><circle r=18 fill=#D9A074/><path d="M-19 0C-22 -28 22 -28 19 0Q10 -6 6 -12Q-6 -4 -19 0Z" fill={hair[i]}/><circle cx=-6 cy=2 r=1.8 fill=black/><circle cx=6 cy=2 r=1.8 fill=black/><path d="M-5 9q5 4 10 0" color=black sw=1.3/></g><text x={xs[i]} y=172>{names[i]}</text></repeat>
          <text x=100 y=20 size=17 bold>{verbs[s]} {names[s]}.</text><text x=100 y=41>{glosses[s]} {names[s]}.</text>
  who-is-cuban:
    tap: Luis turns to Marta and says "Eres de Cuba." Who is from Cuba?
    figure: three-forms
    answer: Marta
    wrong:
      Luis: About himself, he would say *soy*.
      Ana: About someone outside the conversation, he would say *es*.
    hint: Slide until Ana uses the same verb form. Does it point to the speaker, the listener or someone else?
    why: "*Eres* always points to the listener, so the sentence needs neither a name nor a word for \"you\"."
  my-friend:
    gap: You introduce yourself and then your friend. "Soy de Ghana. Mi amigo Ken ___ de Japón."
    answer: es
    wrong: [soy, eres]
    hint: Are you talking as Ken, to Ken or about Ken?
    why: You are talking about Ken, so you need the form for "he is". The same form serves for "she is" and "it is".
  asking:
    title: Questions come free
    text: To ask a yes-or-no question, keep the same words and let your voice rise. To deny something, put **no** just before the verb. And to ask where someone is from, say **¿De dónde eres?**, which is literally "From where are you?"
    audio:
      - { label: Eres de Perú., alt: "EH-ress deh peh-ROO, with a falling voice", say: Eres de Perú., language: es-MX }
      - { label: "¿Eres de Perú?", alt: "The same words, with a rising voice", say: "¿Eres de Perú?", language: es-MX }
      - { label: "¿De dónde eres?", alt: deh DON-deh EH-ress, say: "¿De dónde eres?", language: es-MX }
  build-denial:
    sort: Build the Spanish for "Marta is not from Lima", starting with her name.
    answer: ["Marta", "no", "es", "de", "Lima"]
    ends: [First word, Last word]
    hint: The word for "not" sits on the other side of the verb from where English has it.
    why: "*Marta no es de Lima.* Spanish puts *no* before the verb, and this works for every verb in the language."
  replies:
    match: At a party in Quito, match each thing that you hear to a sensible reply.
    answer:
      "¿De dónde eres?": Soy de Kenia.
      "¿De dónde es Pablo?": Es de Bolivia.
      "¿Eres Sara?": No, soy Elena.
      Hola, soy Diego.: Mucho gusto.
    hint: A question about "you" gets an answer about "I".
    why: "*Eres* in the question turns into *soy* in the answer. A question about Pablo keeps *es*, because he is a third person for both of you."
  usted:
    text: "*Eres* is friendly. With an official or a much older stranger, it is safer to use the polite word for \"you\", **usted**. It takes *es*, as though you were speaking about them, like a butler asking, \"Is madam ready?\""
    icon: top-hat
    audio:
      - { label: "¿Es usted Marta?", alt: ess oos-TED MAR-tah, say: "¿Es usted Marta?", language: es-MX }
  polite-question:
    tap: You want to ask an elderly stranger, politely, where she is from. What do you say?
    answer: ¿De dónde es usted?
    wrong:
      ¿De dónde eres usted?: That mixes the friendly verb with the polite word for "you".
      ¿De dónde soy?: That asks her where you yourself are from.
    hint: The polite "you" borrows the verb form for "he" and "she".
    why: "*Usted* goes with *es*. It began as a title meaning \"your grace\", which is why it behaves like a third person."
