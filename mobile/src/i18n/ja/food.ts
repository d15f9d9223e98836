import type { food as english } from '../en/food';

export const food: typeof english = {
  grams: '{{grams}} g',
  nameWithAmount: '{{name}} {{amount}}',
  nameSeparator: '、',
  itemCount_one: '{{count}}品',
  itemCount_other: '{{count}}品',
  search: {
    titles: { breakfast: '朝食に追加', lunch: '昼食に追加', dinner: '夕食に追加', snack: '間食に追加' },
    showMore: 'さらに表示',
    enterCalories: 'カロリーを入力',
    noResults: {
      title: '該当する食品がありません',
      message: '短い名前で検索するか、カロリーを直接入力してください。',
    },
    failed: { title: '食品リストを開けませんでした', message: '手入力での記録はそのまま使えます。' },
  },
  portion: {
    amounts: {
      grams: { label: '分量', subject: '分量', unit: 'g' },
      servings: { label: '倍率', subject: '倍率', unit: '倍' },
    },
    title: '食べた量',
    otherAmount: '分量を指定',
    multiplier: '{{multiplier}}倍',
    tooLarge: '1件に記録できる上限を超えています。分量を減らしてください。',
    addAnother: '続けて追加',
    saveFoods_one: '{{count}}品を保存',
    saveFoods_other: '{{count}}品を保存',
    editValues: '数値を編集',
    credits: {
      usda: '出典：米国農務省',
      mext: '出典：日本食品標準成分表',
      openFoodFacts: '出典：Open Food Facts',
    },
    favoriteAdded: '「{{name}}」をお気に入りに追加しました',
    favoriteRemoved: '「{{name}}」をお気に入りから外しました',
  },
  meal: {
    titles: { breakfast: '朝食の内容', lunch: '昼食の内容', dinner: '夕食の内容', snack: '間食の内容' },
    totalOfBudget: '{{kcal}} / {{budgetKcal}} kcal',
    logged: '記録済み',
    remove: '{{name}}を取り消す',
  },
  barcode: {
    title: 'バーコードを読み取る',
    hint: 'バーコードを枠内に合わせてください',
    privacy: 'Open Food Factsには番号だけを送信します。',
    torchOn: 'ライトをつける',
    torchOff: 'ライトを消す',
    typeCode: '番号を入力',
    useCamera: 'カメラで読み取る',
    code: 'バーコード番号',
    codePlaceholder: 'バーコードの下の数字',
    codeError: '番号が正しくありません。8桁、12桁、13桁の数字をもう一度ご確認ください。',
    lookUp: '商品を検索',
    lookingUp: '検索中…',
    unnamedProduct: '商品 {{barcode}}',
    serving: '1食分',
    package: '全量',
    enterLabel: '手入力する',
    camera: {
      denied: {
        title: 'カメラの使用が許可されていません',
        message: '設定で許可するか、バーコードの下の番号を入力してください。',
      },
      unavailable: {
        title: 'カメラを起動できませんでした',
        message: 'バーコードの下の番号でも検索できます。',
      },
    },
    failures: {
      offline: {
        title: 'オフラインです',
        message: '初めての商品の検索には通信が必要です。栄養成分表示を見て手入力もできます。',
      },
      timeout: {
        title: '時間内に応答がありません',
        message: 'もう一度試すか、栄養成分表示を見て手入力してください。',
      },
      rateLimited: {
        title: '検索が集中しています',
        message: '1分後に試すか、手入力してください。',
      },
      unavailable: {
        title: '商品データベースに接続できません',
        message: 'もう一度試すか、栄養成分表示を見て手入力してください。',
      },
    },
    label: {
      title: '商品を登録',
      headings: {
        notFound: '商品が見つかりませんでした',
        incomplete: '栄養成分が未登録の商品です',
        failed: '栄養成分を入力',
      },
      message: '栄養成分表示を一度入力すれば、次からはオフラインでも読み取れます。',
      amount: '表示の基準量（任意）',
      amountHint: '「100 g当たり」などの量を入力します。空欄の場合は1食分として扱います。',
      save: '登録して次へ',
    },
  },
  repeats: {
    yesterday: { breakfast: '昨日の朝食', lunch: '昨日の昼食', dinner: '昨日の夕食', snack: '昨日の間食' },
    earlierMeal: '{{date}}の{{slot}}',
    usual: 'いつもの',
    usualHint: 'この食事をすぐに記録します',
  },
  caloriesOnly: {
    title: 'カロリーだけ記録',
    name: 'かんたん入力',
    tip: 'タブバーの＋を長押しすると、カロリーだけをすぐに記録できます。',
  },
  sources: {
    intro:
      '食品検索は公開されている成分表をもとにしており、オフラインでも使えます。値は可食部のもので、実際の食品とは差があります。',
    openWebsite: 'ウェブサイトを開く',
    mext: {
      title: '日本食品標準成分表',
      message: '文部科学省「日本食品標準成分表（八訂）増補2023年」から引用し、食品名を短く加工しています。',
    },
    usda: {
      title: '米国農務省（USDA）の成分表',
      message:
        '米国農務省農業研究局「National Nutrient Database for Standard Reference, Release 28」を使用しています。食塩相当量はナトリウムから換算しています。',
    },
    openFoodFacts: {
      title: 'Open Food Facts',
      message:
        'バーコードの検索結果は、Open Food Factsの協力者が作成し、Open Database License（ODbL）で公開しているデータです。商品の表示もあわせてご確認ください。',
    },
    portionsNote:
      '身近な食品の呼び名と目安量は、AIモデルを使って作成しました。正確に記録したいときは計量してください。',
  },
};
