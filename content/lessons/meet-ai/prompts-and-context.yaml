takeaway: A chatbot knows your situation only through the text in front of it, so a good prompt supplies the goal, the facts and the form you want.
keywords: [prompt, context, context window, chatbot, asking questions, instructions, prompt writing, forgetting]
steps:
  bland-answer:
    title: Why was the answer so useless?
    icon: cooking
    text: You ask a chatbot, "What should I eat?" It suggests roast chicken. But you are a vegetarian, packing lunch for a hike. What went wrong?
    reveal: All of that was in **your head**. Given a question that anyone might ask, it gave an answer for anyone.
  narrow-it:
    text: The text that you give a model is the **prompt**. Every word of the reply is predicted from it, so each useful detail rules out a crowd of answers. Add details one at a time, and see which suggestions survive.
    figure:
      alt: Eighteen foods. "No meat or fish" leaves 12. "It really matters" still leaves 12. "To carry on a hike" leaves 6, and "nothing sweet" leaves 3.
      caption: A sketch of the possible answers.
      drawing:
        height: 226
        sliders:
          detailCount: { label: Details added, max: 4, step: 1, value: 0 }
        let:
          foods: [poultry-leg, banana, ice-cream, peanuts, sushi, fondue, custard, cut-of-meat, flatbread, green-salad, cookie, bacon, cheese-wedge, fried-shrimp, cooking, chocolate-bar, meat-on-bone, shaved-ice]
          lastStages: [0, 3, 2, 4, 0, 2, 2, 0, 4, 2, 3, 0, 4, 0, 2, 3, 0, 2]
          remainingCounts: [18, 12, 12, 6, 3]
        readouts: { Answers that fit: '{remainingCounts[detailCount]}' }
        svg: |
          <path d="M280 62 l22 16 l-4 -16Z" fill=blue-soft/><rect x=4 y=4 w=312 h=62 rx=14 fill=blue-soft/>
          <text x=160 y=35 w=290>What should I eat?{detailCount > 0 ? ' No meat or fish.' : ''}{detailCount > 1 ? ' It really matters!' : ''}{detailCount > 2 ? ' To carry on a hike.' : ''}{detailCount > 3 ? ' Nothing sweet.' : ''}</text>
          <repeat n=18><icon name={foods[i]} x={32 + (i%6)*51} y={104 + floor(i/6)*48} size=38 opacity="{lastStages[i] >= detailCount ? 1 : 0.12}"/></repeat>
  empty-detail:
    gap: Add the four details in turn. The one that rules out nothing is "___".
    figure: narrow-it
    answer: It really matters
    wrong: [No meat or fish, To carry on a hike, Nothing sweet]
    hint: Watch for the step at which the count stays the same.
    why: Urgency says nothing about which food would suit you. A prompt improves when it gains information, and extra words alone do not supply that.
  capable-stranger:
    icon: memo
    text: Write as if to a capable stranger. Give the **task**, the **background** that they could not guess, and the **form** that you want back. When a style is hard to describe, paste in an **example**. Continuing a pattern is what a language model does best.
  repair-the-prompt:
    match: Match each disappointing reply to the addition that would fix it.
    answer:
      It is full of jargon: '"I have never studied biology."'
      It runs to three pages: '"Keep it under 100 words."'
      It does not sound like you: '"Here are two emails that I wrote."'
      It suggests luxury hotels: '"I can spend 40 euros a night."'
    hint: For each reply, ask what the writer did not know.
    why: Each fault was a reasonable guess about something left unsaid, whether your knowledge, your time, your voice or your budget.
  best-prompt:
    tap: Your heater has been broken since Monday, and you want it mended by Friday. Which prompt will get the most usable message?
    answer: Ask my landlord politely to mend by Friday a heater that broke on Monday.
    wrong:
      You are the world's greatest writer. Write a perfect complaint.: Praise does not tell it who the message is for or what is broken.
      Heater broken landlord message template best: Keywords suit a search engine. They leave out the dates and the tone.
      Write to my landlord about that problem I have been having.: It has no way of knowing which problem you mean.
    hint: Which could a stranger act on without asking you anything?
    why: It names the reader, the fault, the deadline and the tone. Anything left out would have to be invented or left blank.
  window:
    title: What it can see
    text: Chatting does not retrain the model. Instead, the conversation is fed back in at every turn. The amount that fits is its **context window**. In a very long chat, early messages may be dropped or shortened. Apps with a "memory" work by pasting saved notes back into the window.
    figure:
      alt: A chat in which a frame surrounds only the latest messages. The first message, about a nut allergy, lies outside it, and the chatbot now suggests almond cake.
      drawing:
        height: 214
        svg: |
          <box x=212 y=22 w=176 h=30 rx=14 color=grey>I am allergic to nuts.</box><text x=14 y=22 anchor=start color=muted>Out of view</text>
          <rect x=4 y=48 w=312 h=162 rx=12 fill=none stroke=orange sw=3/><text x=14 y=64 anchor=start bold color=orange>Context window</text>
          <rect x=16 y=80 w=150 h=12 rx=6 fill=green-soft/><rect x=180 y=94 w=120 h=12 rx=6 fill=blue-soft/>
          <text x=160 y=118 color=muted>hours of chat</text>
          <box x=222 y=148 w=156 h=30 rx=14 color=blue>Suggest a dessert.</box>
          <box x=106 y=186 w=180 h=30 rx=14 color=green>How about almond cake?</box>
  pages-that-fit:
    estimate: A small model's context window holds about 6,000 words. You paste in a report with 400 words on each page. At most how many pages can it see at once?
    answer: 15
    unit: pages
    tolerance: 0.05
    hint: Find how many times one page fits into the window.
    why: 6,000 ÷ 400 = 15 pages, and fewer once your question and its reply take their share. Large models hold whole books, but every window has an edge.
  fresh-chat:
    tap: Yesterday you told a chatbot your dog's name. Today you open a new chat, with memory switched off, and it does not know the name. Why?
    answer: The name is not in its context
    wrong:
      What it learnt has faded overnight: Its dials were never changed by your chat, so there was nothing to fade.
      Other users' chats have pushed it out: Each conversation has its own window.
      You did not repeat the name often enough: Repeating helps people remember. A new chat starts empty regardless.
    hint: What text is the model given when a new chat begins?
    why: The model has only its training and the current conversation to go on. If a fact about you matters, put it in the prompt.
