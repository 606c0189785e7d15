title: Rabbit hole
order: 4
kind: rabbit-hole
group: Expeditions
blurb: One question leads to another
about: >-
  Ask anything. The owl answers and opens three tunnels, and each one leads to three more. Tap an
  earlier chamber to read it again or to branch off. Your latest 20 trails, of up to 30 steps each,
  are kept on this device and can be read offline. New answers come from an AI model, which needs a
  connection on most devices and can be wrong, so check what matters in a lesson.
credit: Silhouettes from game-icons.net (CC BY 3.0).
lessons: [socratic-examination, prompts-and-context, language-model-hallucination]
cover:
  background: ['#1E1650', '#B0608A']
  svg: |
    <g fill="none"><stars x="160" y="20" r="180" count="140"/><glow x="80" y="56" r="70" color="#FEF3C7"/>
    <circle cx="80" cy="56" r="14" fill="#FFFBEB"/><linearGradient id="fill-1" x2="0" y2="1">
    <stop offset="0" stop-color="#6B4226"/><stop offset="1" stop-color="#2A180F"/></linearGradient>
    <path d="M0 112Q160 84 320 112V240H0Z" fill="url(#fill-1)" stroke="#4C9F55" stroke-width="0"/>
    <path d="M0 112Q160 84 320 112" stroke="#4C9F55" stroke-width="10"/>
    <path id="tunnels" d="M140 108C140 150 160 130 160 200M146 134Q130 166 86 166M150 140Q190 170 236 160" stroke="#1B0F0B" stroke-width="22"/>
    <ellipse cx="140" cy="100" rx="22" ry="8" fill="#1B0F0B"/><circle cx="82" cy="162" r="26" fill="#1B0F0B"/>
    <circle cx="238" cy="158" r="26" fill="#1B0F0B"/><circle cx="160" cy="204" r="25" fill="#1B0F0B"/>
    <glow x="238" y="158" r="50" color="#FDE047"/><icon name="light-bulb" x="238" y="158" r="18"/>
    <icon name="books" x="82" y="162" r="17"/><icon name="ringed-planet" x="160" y="204" r="18"/>
    <icon name="rabbit" x="196" y="68" r="34"/></g>
